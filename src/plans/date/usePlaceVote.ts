import { mealTimeProblem, VOTE_MINUTES } from '../../../domain';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useNow } from '../../store';
import { dateKeyOf, type PlanDate } from '../planDate';
import { useDateVote } from '../useDateVote';

export function usePlaceVote(date: PlanDate) {
  const navigation = useAppNavigation();
  const now = useNow();
  const running = useDateVote(date.dinner);
  const { groupId, ...day } = dateKeyOf(date);
  const { mealAt } = date.dinner;
  return {
    running,
    canStart:
      !running && !mealTimeProblem({ minutes: VOTE_MINUTES.min, mealAt }, now),
    start: () => navigation.navigate('NewVote', { groupId, date: day, mealAt }),
    open: (voteId: string) => navigation.navigate('Vote', { groupId, voteId }),
  };
}
