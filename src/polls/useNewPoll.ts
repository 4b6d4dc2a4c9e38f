import type { Group } from '../../domain';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { usePaidFeature } from '../premium/usePaidFeature';

export function useNewPoll(group: Group) {
  const navigation = useAppNavigation();
  const { unlockThen } = usePaidFeature('polls', group);
  return () =>
    unlockThen(() => navigation.navigate('PollEditor', { groupId: group.id }));
}
