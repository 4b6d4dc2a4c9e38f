import { type Group, peopleIn } from '../../../domain';
import { Card, Faces, IconCircle, ListRow, Pill } from '../../components';
import { groupDish } from '../../groups/groupDish';
import { sizeWords } from '../../groups/groupWords';
import { useAppNavigation } from '../../navigation/useAppNavigation';

type Props = { group: Group; isVoting: boolean; lastWinner?: string };

export function GroupRow({ group, isVoting, lastWinner }: Props) {
  const navigation = useAppNavigation();
  const detail = lastWinner ? `Last time: ${lastWinner}` : sizeWords(group);
  return (
    <Card
      padding="md"
      label={`${group.name}, ${detail}${isVoting ? ', vote open' : ''}`}
      onPress={() => navigation.navigate('Group', { groupId: group.id })}
    >
      <ListRow
        title={group.name}
        subtitle={detail}
        leading={<IconCircle dish={groupDish(group)} size={48} />}
        trailing={
          isVoting ? (
            <Pill dot label="Vote open" />
          ) : (
            <Faces people={peopleIn(group)} max={3} size={26} />
          )
        }
      />
    </Card>
  );
}
