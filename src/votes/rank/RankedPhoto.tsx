import { View } from 'react-native';
import type { Place } from '../../../domain';
import { Gradient, Text } from '../../components';
import { PlacePhoto } from '../../places';
import { makeStyles, radii, spacing } from '../../theme';

interface Props {
  place: Place;
  /** From 1, the favourite. */
  position: number;
  size: number;
}

export function RankedPhoto({ place, position, size }: Props) {
  const styles = useStyles();
  const isFirst = position === 1;
  return (
    <View>
      <PlacePhoto place={place} size={size} />
      <View style={styles.badge}>
        {isFirst && <Gradient />}
        <Text
          variant="tag"
          bold
          tone={isFirst ? 'white' : 'action'}
          allowFontScaling={false}
        >
          {position}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -spacing.sm,
    left: -spacing.sm,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.round,
    backgroundColor: colors.tint,
  },
}));
