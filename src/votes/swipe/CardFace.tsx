import { memo } from 'react';
import { View } from 'react-native';
import type { BallotCard } from '../../../domain';
import { Scrim, Stack } from '../../components';
import {
  GoogleCredit,
  OpenStatus,
  PlaceFacts,
  PlacePhoto,
  RatingPill,
} from '../../places';
import { makeStyles, radii, spacing, touchSize } from '../../theme';
import { CardNotes } from '../components/CardNotes';
import { PlaceHeadline } from '../components/PlaceHeadline';
import { useIsShortScreen } from './useIsShortScreen';

interface Props {
  card: BallotCard;
  mealAt: number;
}

export const CardFace = memo(({ card, mealAt }: Props) => {
  const styles = useStyles();
  const nameLines = useIsShortScreen() ? 2 : 3;
  return (
    <View style={styles.face}>
      <View style={styles.photo}>
        <PlacePhoto place={card} />
        <View style={styles.rating}>
          <RatingPill place={card} overPhoto />
        </View>
        <Scrim>
          <PlaceHeadline
            name={card.name}
            tone="white"
            numberOfLines={nameLines}
          />
          <PlaceFacts place={card} tone="white" withoutRating />
        </Scrim>
      </View>
      <Stack gap="sm" padding="lg">
        <OpenStatus place={card} at={mealAt} />
        <CardNotes card={card} />
        <View style={styles.credit}>
          <GoogleCredit place={card} />
        </View>
      </Stack>
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  face: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  photo: { flex: 1, minHeight: 108, overflow: 'hidden' },
  rating: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    zIndex: 1,
  },
  credit: { flexDirection: 'row', marginRight: touchSize },
}));
