import { personIn, type Group } from '../../domain';
import { useUserId } from '../store';

/** Names a member in a sentence, where I am "You" or "you". */
export function useNameOf(group: Group) {
  const userId = useUserId();
  return (id: string, me: 'You' | 'you' = 'You') =>
    id === userId ? me : personIn(group, id).name;
}
