import { timelineOf } from './timeline';

const at = time => new Date(`2027-01-${time}`).getTime();
const post = (senderId, time, kind = 'text') => ({
  status: 'sent',
  message: { id: time, senderId, kind, createdAt: at(time) },
});
const linesOf = (posts, reader) =>
  timelineOf(posts, {
    userId: 'maya',
    blockedIds: new Set(),
    readUpTo: Infinity,
    ...reader,
  });
const where = (lines, flag) =>
  lines.flatMap((line, index) => (line[flag] ? index : []));

test('a day opens at midnight by this phone’s clock', () => {
  const lines = linesOf([
    post('sam', '07T00:00'),
    post('sam', '07T23:59'),
    post('sam', '08T00:00'),
  ]);
  expect(where(lines, 'opensDay')).toEqual([0, 2]);
});

test('a message that has waited since yesterday does not bring yesterday back', () => {
  const lines = linesOf([
    post('sam', '08T09:00'),
    post('maya', '07T22:00'),
    post('maya', '08T09:30'),
  ]);
  expect(where(lines, 'opensDay')).toEqual([0]);
});

test('another person, a pause or news ends a run', () => {
  const lines = linesOf([
    post('sam', '08T18:00'),
    post('sam', '08T18:04'),
    post('jonas', '08T18:05'),
    post('jonas', '08T18:10'),
    post('jonas', '08T18:11', 'system'),
    post('jonas', '08T18:12'),
  ]);
  expect(where(lines, 'opensRun')).toEqual([0, 2, 3, 4, 5]);
  expect(where(lines, 'closesRun')).toEqual([1, 2, 3, 4, 5]);
});

test('a block hides what someone writes, but not the vote they start', () => {
  const lines = linesOf(
    [post('sam', '07T18:00'), post('sam', '08T18:00', 'system')],
    { blockedIds: new Set(['sam']) },
  );
  expect(lines).toMatchObject([
    { message: { kind: 'system' }, opensDay: true },
  ]);
});

test('new messages begin at the first that somebody else wrote since I last read', () => {
  const lines = linesOf(
    [
      post('sam', '08T18:00'),
      post('maya', '08T18:01'),
      post('sam', '08T18:02', 'system'),
      post('sam', '08T18:03'),
      post('sam', '08T18:04'),
    ],
    { readUpTo: at('08T18:00') },
  );
  expect(where(lines, 'opensUnread')).toEqual([3]);
});

test.each(['poll', 'plan', 'bill'])('somebody else’s %s is new to me', kind => {
  const lines = linesOf([post('sam', '08T18:00', kind)], { readUpTo: 0 });
  expect(where(lines, 'opensUnread')).toEqual([0]);
});

test('people who join one after another on one day share a line', () => {
  function join(senderId, time) {
    const { message } = post(senderId, time, 'system');
    return { message: { ...message, news: { type: 'joined' } } };
  }
  const lines = linesOf([
    join('sam', '07T18:00'),
    join('jonas', '07T19:00'),
    join('priya', '08T09:00'),
    post('sam', '08T09:01'),
    join('alex', '08T09:02'),
  ]);
  expect(lines.map(line => line.laterJoins?.length ?? 0)).toEqual([1, 0, 0, 0]);
});
