import type { Group } from '../../domain';
import { dinnerSplitsFeed } from '../api/bills';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useFeed } from '../store';
import { useNewSplit } from './useNewSplit';

/** A dinner's one bill button. Once someone has split it, it leads there, which needs no Premium. */
export function useDinnerBill(group: Pick<Group, 'id'>, dinnerId: string) {
  const navigation = useAppNavigation();
  const newSplit = useNewSplit(group);
  const split = useFeed(dinnerSplitsFeed(group.id, dinnerId)).data?.[0];
  return split
    ? {
        label: 'See the bill',
        onPress: () =>
          navigation.navigate('Bill', { groupId: group.id, splitId: split.id }),
      }
    : { label: 'Split the bill', onPress: () => newSplit(dinnerId) };
}
