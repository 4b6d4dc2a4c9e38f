import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SECOND } from '../../../domain';
import { Button } from '../controls/Button';
import { AskFirst } from './AskFirst';

jest.useFakeTimers();

async function tap(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  // Once for the dialog to fade, and once for it to be taken away.
  await act(() => jest.advanceTimersByTimeAsync(SECOND));
  await act(() => jest.advanceTimersByTimeAsync(SECOND));
}

async function askToDelete(outcome) {
  const request = jest.fn(async () => outcome);
  const onDone = jest.fn();
  render(
    <AskFirst
      title="Delete it?"
      confirmLabel="Yes"
      request={request}
      onDone={onDone}
    >
      {ask => <Button label="Delete" onPress={ask} />}
    </AskFirst>,
  );
  await tap('Delete');
  return { request, onDone };
}

test('nothing is requested before it is confirmed, and success closes the dialog', async () => {
  const { request, onDone } = await askToDelete({});
  expect(request).not.toHaveBeenCalled();
  await tap('Yes');
  expect(onDone).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Delete it?')).toBeNull();
});

test('a refusal shows in the dialog, and is gone when it next opens', async () => {
  const { onDone } = await askToDelete({ problem: { message: 'Not yours' } });
  await tap('Yes');
  expect(screen.getByText('Not yours')).toBeOnTheScreen();
  expect(onDone).not.toHaveBeenCalled();
  await tap('Cancel');
  await tap('Delete');
  expect(screen.getByText('Delete it?')).toBeOnTheScreen();
  expect(screen.queryByText('Not yours')).toBeNull();
});
