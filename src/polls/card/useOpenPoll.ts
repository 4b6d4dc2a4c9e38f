import {
  pollKeeperId,
  tallyPoll,
  votesFrom,
  type Group,
  type Poll,
} from '../../../domain';
import { answersFeed, sendAnswer } from '../../api/polls';
import { toast } from '../../components';
import { act, useFeed, useRequest, useUserId } from '../../store';
import { useAskAtDeadline } from '../../time/useAskAtDeadline';

export function useOpenPoll(group: Group, poll: Poll) {
  const key = { groupId: group.id, pollId: poll.id };
  const userId = useUserId();
  const answering = useRequest(sendAnswer);
  const answers = useFeed(answersFeed(key)).data;
  const votes = votesFrom(answers ?? [], group);

  return {
    key,
    lines: tallyPoll({ options: poll.options, votes }),
    answerCount: answers && Object.keys(votes).length,
    myOption: votes[userId],
    isKeeper: pollKeeperId(poll, group) === userId,
    isTimeUp: useAskAtDeadline(
      poll,
      act('closePoll', { ...key, onlyIfDue: true }),
    ),
    async answer(option: number) {
      const { problem } = await answering.run(key, userId, option);
      if (problem) {
        toast(problem.message, { tone: 'error' });
      }
    },
  };
}
