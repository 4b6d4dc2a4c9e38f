import {
  pollKeeperId,
  tallyPoll,
  votesFrom,
  type Group,
  type Poll,
} from '../../../domain';
import { answersFeed } from '../../api/polls';
import { answerQueued, useUnsentAnswers } from '../../groups/answers';
import {
  act,
  useAppDispatch,
  useFeed,
  useIsOnline,
  useUserId,
} from '../../store';
import { useAskAtDeadline } from '../../time/useAskAtDeadline';

export function useOpenPoll(group: Group, poll: Poll) {
  const key = { groupId: group.id, pollId: poll.id };
  const userId = useUserId();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const answers = useFeed(answersFeed(key)).data;
  const unsent = useUnsentAnswers(group.id).flatMap(each =>
    each.kind === 'pollAnswer' && each.pollId === poll.id
      ? { userId, option: each.option }
      : [],
  );
  const votes = votesFrom([...(answers ?? []), ...unsent], group);

  return {
    key,
    lines: tallyPoll({ options: poll.options, votes }),
    answerCount: answers && Object.keys(votes).length,
    myOption: votes[userId],
    isWaiting: unsent.length > 0 && !isOnline,
    isKeeper: pollKeeperId(poll, group) === userId,
    isTimeUp: useAskAtDeadline(
      poll,
      act('closePoll', { ...key, onlyIfDue: true }),
    ),
    answer: (option: number) =>
      dispatch(answerQueued({ kind: 'pollAnswer', ...key, option })),
  };
}
