import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radii } from '../../theme';
import { Text } from '../basics/Text';

type Props = { count: number; style?: StyleProp<ViewStyle> };

/** A count of new things, or nothing at zero; its control's label says the number. */
export function Badge({ count, style }: Props) {
  const styles = useStyles();
  return count > 0 ? (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="tag" tone="onAction" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  ) : null;
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.round,
    backgroundColor: colors.action,
  },
}));
