import { listWords } from '../../../domain';

const MOST_NAMED = 3;

/** "Jonas and Priya joined", "Jonas, Priya and 5 others joined" */
export function joinWords(names: string[]) {
  const first = names.slice(0, MOST_NAMED - 1);
  const others = `${names.length - first.length} others`;
  return `${listWords(names.length > MOST_NAMED ? [...first, others] : names)} joined`;
}
