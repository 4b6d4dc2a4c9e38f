import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme, type ColorName } from '../../theme';
import { markShape } from './markShape';

type Props = { size?: number; tone?: ColorName };

/** Tallyfork's mark: a fork whose four tines are crossed by a fifth stroke. */
export function Mark({ size = 48, tone = 'brand' }: Props) {
  const { colors } = useTheme();
  const { side, path, strokeWidth } = markShape;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <Path
          d={path}
          fill="none"
          stroke={colors[tone]}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
