import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ComponentProps } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { useTheme, type ColorName } from '../../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type Props = {
  name: IconName;
  size?: number;
  tone?: ColorName;
  style?: StyleProp<TextStyle>;
};

/** An Ionicon, hidden from screen readers: the words beside it carry the meaning. */
export function Icon({ name, size = 20, tone = 'ink', style }: Props) {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[tone]}
      style={style}
    />
  );
}
