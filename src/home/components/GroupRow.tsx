import { compact } from 'es-toolkit';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { peopleIn } from '../../../domain';
import {
  Badge,
  Card,
  Faces,
  IconCircle,
  Pill,
  Row,
  Stack,
  Text,
} from '../../components';
import { groupDish } from '../../groups/groupDish';
import { spacing } from '../../theme';
import { useGroupRow } from '../useGroupRow';
import type { HomeGroup } from '../useHome';

/** On a narrower phone, or with large text, the words need the room. */
const WIDTH_FOR_FACES = 340;

export function GroupRow({ group, vote }: HomeGroup) {
  const { unread, lines, open } = useGroupRow({ group, vote });
  const { width, fontScale } = useWindowDimensions();
  const showsFaces = !vote && width / fontScale >= WIDTH_FOR_FACES;

  return (
    <Card
      padding="md"
      label={compact([
        group.name,
        ...lines,
        vote && 'vote open',
        unread > 0 && `${unread} unread`,
      ]).join(', ')}
      onPress={open}
    >
      <Row gap="md">
        <View>
          <IconCircle dish={groupDish(group)} size={48} />
          <Badge count={unread} style={styles.badge} />
        </View>
        <Row gap="xs" justify="between" grow wrap>
          <Stack gap="none" style={styles.words}>
            <Text variant="title" numberOfLines={2}>
              {group.name}
            </Text>
            {lines.map(line => (
              <Text key={line} tone="muted" numberOfLines={1}>
                {line}
              </Text>
            ))}
          </Stack>
          {vote && <Pill dot label="Vote open" />}
        </Row>
        {showsFaces && <Faces people={peopleIn(group)} max={3} size={26} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -spacing.xxs, right: -spacing.xs },
  words: { maxWidth: '100%' },
});
