import { Image, type ImageStyle, type StyleProp } from 'react-native';
import { dishes, type DishName } from './dishes';

type Props = { name: DishName; size?: number; style?: StyleProp<ImageStyle> };

/** A dish or another small picture, the same on every phone; decoration, so it is silent. */
export function Dish({ name, size = 32, style }: Props) {
  return (
    <Image
      aria-hidden
      source={dishes[name]}
      resizeMode="contain"
      style={[{ width: size, height: size }, style]}
    />
  );
}
