import { StyleSheet, View } from 'react-native';
import type { Group } from '../../../domain';
import { Card, DishArt, ListRow, Row } from '../../components';
import { spacing } from '../../theme';
import { StartVoteButton } from './StartVoteButton';

export const PICTURE_HEIGHT = 104;

const pictures = [
  { dish: 'pizza', backdrop: 'teal' },
  { dish: 'ramen', backdrop: 'amber' },
  { dish: 'taco', backdrop: 'violet' },
] as const;

/** Takes the open vote's place, and its shape, when there is none. */
export function HungryCard({ groups }: { groups: Group[] }) {
  return (
    <Card padding="none" gap="none">
      <Row gap="xxs">
        {pictures.map(picture => (
          <View key={picture.dish} style={styles.picture}>
            <DishArt {...picture} />
          </View>
        ))}
      </Row>
      <ListRow
        title="Getting hungry?"
        subtitle="Decide in a minute."
        accessory={<StartVoteButton groups={groups} />}
        style={styles.words}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, height: PICTURE_HEIGHT },
  words: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
