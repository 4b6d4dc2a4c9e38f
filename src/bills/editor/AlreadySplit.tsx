import { personIn, type Group } from '../../../domain';
import { dinnerSplitsFeed } from '../../api/bills';
import { Notice } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useFeed, useUserId } from '../../store';

/** Warns before the same dinner is charged twice. */
export function AlreadySplit({
  group,
  dinnerId,
}: {
  group: Group;
  dinnerId: string;
}) {
  const navigation = useAppNavigation();
  const split = useFeed(dinnerSplitsFeed(group.id, dinnerId)).data?.[0];
  const isMine = useUserId() === split?.creatorId;
  return (
    split && (
      <Notice
        tone="warning"
        message={`${isMine ? 'You’ve' : `${personIn(group, split.creatorId).name} has`} already split a bill for this meal.`}
        action={{
          label: 'See that split',
          onPress: () =>
            navigation.navigate('Bill', {
              groupId: group.id,
              splitId: split.id,
            }),
        }}
      />
    )
  );
}
