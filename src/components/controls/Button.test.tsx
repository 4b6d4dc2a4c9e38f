import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { Button } from './Button';
import { useSinglePress } from './useSinglePress';

test('a double tap does its work once, and the button works again afterwards', async () => {
  let finish;
  const save = jest.fn(() => new Promise(resolve => (finish = resolve)));
  render(<Button label="Save" onPress={save} />);
  const button = screen.getByRole('button', { name: 'Save' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(save).toHaveBeenCalledTimes(1);
  expect(button).toBeBusy();

  await act(async () => finish());
  fireEvent.press(button);
  expect(save).toHaveBeenCalledTimes(2);
});

test('work that fails frees its control and is not hushed up', async () => {
  const { result } = renderHook(() =>
    useSinglePress(() => Promise.reject(new Error('Refused'))),
  );
  await act(() => expect(result.current.press()).rejects.toThrow('Refused'));
  expect(result.current.pending).toBe(false);
});
