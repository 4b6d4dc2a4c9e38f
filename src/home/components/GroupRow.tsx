import { useWindowDimensions } from 'react-native';
import { type Group, peopleIn } from '../../../domain';
import { Card, Faces, IconCircle, ListRow, Pill, Text } from '../../components';
import { groupDish } from '../../groups/groupDish';
import { sizeWords } from '../../groups/groupWords';
import { useAppNavigation } from '../../navigation/useAppNavigation';

type Props = { group: Group; isVoting: boolean; lastWinner?: string };

/** On a narrower phone, or with large text, the words need the room. */
const WIDTH_FOR_FACES = 340;

export function GroupRow({ group, isVoting, lastWinner }: Props) {
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const showsFaces = width / fontScale >= WIDTH_FOR_FACES;
  const detail = lastWinner ? `Last time: ${lastWinner}` : sizeWords(group);
  return (
    <Card
      padding="md"
      label={`${group.name}, ${detail}${isVoting ? ', vote open' : ''}`}
      onPress={() => navigation.navigate('Group', { groupId: group.id })}
    >
      <ListRow
        title={group.name}
        subtitle={
          <Text tone="muted" numberOfLines={1}>
            {detail}
          </Text>
        }
        leading={<IconCircle dish={groupDish(group)} size={48} />}
        trailing={
          isVoting ? (
            <Pill dot label="Vote open" />
          ) : (
            showsFaces && <Faces people={peopleIn(group)} max={3} size={26} />
          )
        }
      />
    </Card>
  );
}
