import { act, renderHook } from '@testing-library/react-native';
import { useTask } from './useTask';

function startTask() {
  const sent = [];
  const { result } = renderHook(() =>
    useTask(async answer => ({ reply: sent.push(answer) })),
  );
  const tapQuickly = (...answers) =>
    act(() => Promise.all(answers.map(answer => result.current.run(answer))));
  return { sent, tapQuickly, result };
}

test('a double tap acts once', async () => {
  const { sent, tapQuickly } = startTask();
  await tapQuickly('Friday', 'Friday');
  expect(sent).toEqual(['Friday']);
});

test('the last of several quick answers stands, even when it repeats the first', async () => {
  const { sent, tapQuickly, result } = startTask();
  await tapQuickly('Friday', 'Sunday', 'Friday');
  expect(sent).toEqual(['Friday', 'Sunday', 'Friday']);
  expect(result.current.isBusy).toBe(false);
});

test('the same request can be made again once it is answered', async () => {
  const { sent, tapQuickly } = startTask();
  await tapQuickly('Friday');
  await tapQuickly('Friday');
  expect(sent).toEqual(['Friday', 'Friday']);
});
