import { compact } from 'es-toolkit';
import { HOUR, type Visit } from '../../domain';
import { useMyGroups } from '../groups/useMyGroups';
import { useNow } from '../store';
import { dayWords } from '../time';

/** "Yesterday · Thursday Crew" */
export function useOccasion({ date, groupId }: Visit) {
  const group = useMyGroups().data?.find(({ id }) => id === groupId);
  return compact([dayWords(date, useNow(HOUR)), group?.name]).join(' · ');
}
