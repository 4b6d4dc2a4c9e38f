import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, DishArt, ListRow, Row } from '../../components';
import { spacing } from '../../theme';

type Props = PropsWithChildren<{ title: string; hint: string }>;

export const PICTURE_HEIGHT = 104;

const pictures = [
  { dish: 'pizza', backdrop: 'teal' },
  { dish: 'ramen', backdrop: 'amber' },
  { dish: 'taco', backdrop: 'violet' },
] as const;

/** Takes the open vote's place, and its shape, when there is none. */
export function PromptCard({ title, hint, children }: Props) {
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
        title={title}
        subtitle={hint}
        accessory={children}
        style={styles.words}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, height: PICTURE_HEIGHT },
  words: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
