import { range } from 'es-toolkit';
import { View } from 'react-native';
import { Row } from '../../components';
import { makeStyles, radii } from '../../theme';

/** One tick for each card, lit up to the one on top, which counts from 1. */
export function ProgressTicks({
  position,
  count,
}: {
  position: number;
  count: number;
}) {
  const styles = useStyles();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={`Place ${position} of ${count}`}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={position}
      gap="xs"
    >
      {range(count).map(tick => (
        <View key={tick} style={[styles.tick, tick < position && styles.lit]} />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tick: {
    flex: 1,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  lit: { backgroundColor: colors.brand },
}));
