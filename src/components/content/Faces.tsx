import { View } from 'react-native';
import { makeStyles, radii } from '../../theme';
import { Text } from '../basics/Text';
import { Avatar, type Face } from './Avatar';

type Props = {
  people: readonly Face[];
  /** The most circles drawn, the "+N" one included. */
  max?: number;
  size?: number;
  /** Said in place of the list of names. */
  label?: string;
};

/** Overlapping avatars, ending in "+N" when there are too many. */
export function Faces({ people, max = 5, size = 28, label }: Props) {
  const styles = useStyles();
  if (people.length === 0) {
    return null;
  }
  const shown = people.length > max ? people.slice(0, max - 1) : people;
  const others = people.length - shown.length;
  const overlap = { marginLeft: -size * 0.26 };
  return (
    <View
      accessible
      role="img"
      aria-label={label ?? people.map(person => person.name).join(', ')}
      style={styles.row}
    >
      {shown.map((person, index) => (
        <View key={person.id} style={[styles.ring, index > 0 && overlap]}>
          <Avatar {...person} size={size} />
        </View>
      ))}
      {others > 0 && (
        <View style={[styles.ring, overlap]}>
          <View style={[styles.others, { minWidth: size, height: size }]}>
            <Text variant="tag" tone="muted" allowFontScaling={false}>
              +{others}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  ring: { padding: 2, borderRadius: radii.round, backgroundColor: colors.card },
  others: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radii.round,
    backgroundColor: colors.divider,
  },
}));
