import { View } from 'react-native';
import { makeStyles, radii } from '../../theme';
import { Dish } from '../art/Dish';
import type { DishName } from '../art/dishes';
import { Icon, type IconName } from '../basics/Icon';

type Props = {
  icon?: IconName;
  dish?: DishName;
  size?: number;
  tone?: 'action' | 'success' | 'warning' | 'error' | 'muted';
};

/** An icon or a dish in a tinted circle. */
export function IconCircle({ icon, dish, size = 40, tone = 'action' }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, styles[tone], { width: size, height: size }]}>
      {dish ? (
        <Dish name={dish} size={size * 0.6} />
      ) : (
        icon && <Icon name={icon} size={Math.round(size * 0.47)} tone={tone} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  action: {
    borderWidth: 1,
    borderColor: colors.tintEdge,
    backgroundColor: colors.tint,
  },
  success: { backgroundColor: colors.successTint },
  warning: { backgroundColor: colors.warningTint },
  error: { backgroundColor: colors.errorTint },
  muted: { backgroundColor: colors.divider },
}));
