import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from '../basics/Text';
import { Loaded } from './Loaded';

const show = source =>
  render(
    <Loaded
      source={source}
      skeleton={<Text>Waiting</Text>}
      empty={<Text>Nothing yet</Text>}
    >
      {names => <Text>{names.join()}</Text>}
    </Loaded>,
  );

test.each(['loading', 'ready', 'offline', 'error'])(
  'saved data stays on screen when the status is %s',
  status => {
    show({ data: ['Maya'], status });
    expect(screen.getByText('Maya')).toBeOnTheScreen();
  },
);

test.each([
  [null, 'ready', 'Nothing yet'],
  [[], 'ready', 'Nothing yet'],
  [undefined, 'loading', 'Waiting'],
  [undefined, 'offline', 'No connection'],
])('%p while %s shows "%s"', (data, status, words) => {
  show({ data, status });
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test('a failure names its cause and can be retried', () => {
  const retry = jest.fn();
  show({ status: 'error', problem: { message: 'Vote closed' }, retry });
  expect(screen.getByText('Vote closed')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(retry).toHaveBeenCalledTimes(1);
});
