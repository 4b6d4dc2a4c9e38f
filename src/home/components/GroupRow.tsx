import { compact } from 'es-toolkit';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { peopleIn, type Group } from '../../../domain';
import { useUnreadCount } from '../../chat/unread/useUnreadCount';
import {
  Badge,
  Card,
  Faces,
  IconCircle,
  ListRow,
  Pill,
  Text,
} from '../../components';
import { groupDish } from '../../groups/groupDish';
import { sizeWords } from '../../groups/groupWords';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useNextPlanAt } from '../../plans/useNextPlanAt';
import { useNow } from '../../store';
import { spacing } from '../../theme';
import { dayAndTimeWords } from '../../time';

type Props = { group: Group; isVoting: boolean; lastWinner?: string };

/** On a narrower phone, or with large text, the words need the room. */
const WIDTH_FOR_FACES = 340;

export function GroupRow({ group, isVoting, lastWinner }: Props) {
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const showsFaces = width / fontScale >= WIDTH_FOR_FACES;
  const now = useNow();
  const unread = useUnreadCount(group);
  const nextPlanAt = useNextPlanAt(group.id);
  const unplanned = lastWinner ? `Last time: ${lastWinner}` : sizeWords(group);
  const detail = nextPlanAt ? dayAndTimeWords(nextPlanAt, now) : unplanned;
  return (
    <Card
      padding="md"
      label={compact([
        group.name,
        detail,
        isVoting && 'vote open',
        unread > 0 && `${unread} unread`,
      ]).join(', ')}
      onPress={() => navigation.navigate('Group', { groupId: group.id })}
    >
      <ListRow
        title={group.name}
        subtitle={
          <Text tone="muted" numberOfLines={1}>
            {detail}
          </Text>
        }
        leading={
          <View>
            <IconCircle dish={groupDish(group)} size={48} />
            <Badge count={unread} style={styles.badge} />
          </View>
        }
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

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -spacing.xxs, right: -spacing.xs },
});
