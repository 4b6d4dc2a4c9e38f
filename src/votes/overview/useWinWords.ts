import { HOUR, howItWon, type Vote } from '../../../domain';
import { useNow } from '../../store';
import { dayWords } from '../../time';

/** "Yesterday · 3 of 4 said yes" */
export function useWinWords(vote: Vote) {
  const day = dayWords(vote.mealAt, useNow(HOUR));
  return vote.result ? `${day} · ${howItWon(vote, vote.result)}` : day;
}
