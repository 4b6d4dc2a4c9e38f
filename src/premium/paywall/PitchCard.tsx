import type { PaidFeature } from '../../../domain';
import { Appear, Card, Dish, Row, Stack, Text } from '../../components';
import { makeStyles, radii, spacing } from '../../theme';
import { pitches } from './pitches';

export function PitchCard({ feature }: { feature: PaidFeature | undefined }) {
  const styles = useStyles();
  const { dish, title, reason } = pitches[feature ?? 'browsing'];
  return (
    <Card tone="gradient">
      <Row gap="md">
        <Stack gap="xs" grow>
          <Text variant="heading" tone="white" heading>
            {title}
          </Text>
          <Text tone="white">{reason}</Text>
        </Stack>
        <Appear effect="pop" style={styles.halo}>
          <Dish name={dish} size={44} />
        </Appear>
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  halo: {
    padding: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.glass,
  },
}));
