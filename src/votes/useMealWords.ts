import { HOUR, MINUTE, type Vote } from '../../domain';
import { useNow } from '../store';
import { dayAndTimeWords } from '../time';

/** "Tomorrow at 7 PM", or nothing for a vote about eating now. */
export function useMealWords({ mealAt, createdAt }: Vote) {
  const now = useNow(HOUR);
  return mealAt > createdAt + MINUTE ? dayAndTimeWords(mealAt, now) : undefined;
}
