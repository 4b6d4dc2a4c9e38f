import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient, LightStatusBar, Mark, Row, Text } from '../../components';
import { gradients, radii, spacing } from '../../theme';
import { DishFan } from './DishFan';

export function Welcome({ isInvited }: { isInvited: boolean }) {
  const { top } = useSafeAreaInsets();
  return (
    <Gradient
      direction="diagonal"
      style={[styles.hero, { paddingTop: top + spacing.md }]}
    >
      <LightStatusBar />
      <DishFan />
      <Row gap="xs">
        <Mark size={48} tone="white" />
        <Text
          variant="figure"
          tone="white"
          heading
          allowFontScaling={false}
          style={styles.name}
        >
          Tallyfork
        </Text>
      </Row>
      <Text variant="lead" tone="white" align="center">
        {isInvited
          ? 'You’re invited.\nSign in to join your group.'
          : 'Everyone votes.\nDinner is decided in a minute.'}
      </Text>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radii.sheet * 1.5,
    borderBottomRightRadius: radii.sheet * 1.5,
    backgroundColor: gradients.action[0],
  },
  name: { fontSize: 38 },
});
