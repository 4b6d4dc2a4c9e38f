import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  IconCircle,
  Text,
  Touchable,
  useSinglePress,
  type Action,
  type IconName,
} from '../../components';
import { spacing, useTheme } from '../../theme';

const SIZE = 60;

export function RoundAction({
  label,
  icon,
  onPress,
}: Action & { icon: IconName }) {
  const { colors } = useTheme();
  const { press, pending } = useSinglePress(onPress);
  return (
    <Touchable
      label={label}
      aria-busy={pending}
      onPress={press}
      style={styles.action}
    >
      <View>
        <IconCircle icon={pending ? undefined : icon} size={SIZE} />
        {pending && (
          <ActivityIndicator
            aria-hidden
            color={colors.action}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <Text variant="tag" align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZE,
    alignItems: 'center',
    gap: spacing.xs,
  },
});
