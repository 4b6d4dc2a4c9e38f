import moment from 'moment';
import { View } from 'react-native';
import { Text } from '../../components';
import { makeStyles, radii, spacing } from '../../theme';

type Props = { at: number; isOff?: boolean; ground?: 'tint' | 'card' };

/** A leaf of a desk calendar. The words beside it say the date to a screen reader. */
export function DateTile({ at, isOff, ground = 'tint' }: Props) {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.leaf, styles[ground], isOff && styles.leafOff]}
    >
      <Text
        variant="tag"
        tone="onAction"
        align="center"
        style={[styles.month, isOff && styles.monthOff]}
      >
        {moment(at).format('MMM').toUpperCase()}
      </Text>
      <Text
        variant="hero"
        tone={isOff ? 'muted' : 'ink'}
        align="center"
        style={styles.day}
      >
        {moment(at).date()}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  leaf: {
    minWidth: 52,
    overflow: 'hidden',
    borderRadius: radii.control,
  },
  tint: { backgroundColor: colors.tint },
  card: { backgroundColor: colors.card },
  leafOff: { backgroundColor: colors.page },
  month: { paddingVertical: spacing.xxs, backgroundColor: colors.action },
  monthOff: { backgroundColor: colors.muted },
  day: { paddingVertical: spacing.xxs },
}));
