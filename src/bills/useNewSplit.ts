import type { Group } from '../../domain';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { usePaidFeature } from '../premium/usePaidFeature';

/** Opens the editor, by way of the paywall where that is needed. */
export function useNewSplit(group: Pick<Group, 'id'>) {
  const navigation = useAppNavigation();
  const { unlockThen } = usePaidFeature('splits', group);
  return (dinnerId?: string) => {
    unlockThen(() =>
      navigation.navigate('NewSplit', { groupId: group.id, dinnerId }),
    );
  };
}
