import { Text, type TextProps } from '../../components';

/** Two lines of display type on the smallest phone. */
const LONGEST_IN_DISPLAY = 26;

/** A place's name as large as it can be. A long one is set smaller, since its end often tells it from the others. */
export function PlaceHeadline({ name, ...text }: TextProps & { name: string }) {
  return (
    <Text
      heading
      variant={name.length > LONGEST_IN_DISPLAY ? 'section' : 'display'}
      maxFontSizeMultiplier={1.3}
      {...text}
    >
      {name}
    </Text>
  );
}
