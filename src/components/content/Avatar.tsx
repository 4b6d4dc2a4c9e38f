import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../theme';
import { Photo } from '../art/Photo';
import { Text } from '../basics/Text';
import { avatarColorOf } from './avatarColorOf';
import { initialOf } from './initialOf';

export type Face = {
  id: string;
  name: string;
  photoUrl?: string | null;
  /** The ids of their group in the order of joining, so that each gets a colour of their own. */
  among?: readonly string[];
  /** Greyed, as someone who has yet to answer. */
  dimmed?: boolean;
};

type Props = Face & { size?: number; overGradient?: boolean };

/** A person's photo, or their initial on a colour that stays theirs; silent, so name them beside it. */
export function Avatar({
  id,
  name,
  photoUrl,
  among,
  dimmed,
  size = 40,
  overGradient,
}: Props) {
  const { colors } = useTheme();
  const ground = overGradient ? colors.overGradient : avatarColorOf(id, among);
  const backgroundColor = dimmed ? colors.track : ground;
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <Text
        bold
        tone={dimmed ? 'muted' : 'white'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initialOf(name)}
      </Text>
      {photoUrl ? (
        <Photo uri={photoUrl} style={dimmed && styles.dimmed} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
  },
  dimmed: { opacity: 0.3 },
});
