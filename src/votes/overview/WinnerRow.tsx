import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { HOUR, howItWon, type Vote } from '../../../domain';
import { Card, ListRow, Scrim, Touchable } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import {
  GoogleCredit,
  PlaceFacts,
  PlacePhoto,
  PlaceRow,
  usePlace,
} from '../../places';
import { useNow } from '../../store';
import { spacing } from '../../theme';
import { dayWords } from '../../time';
import { PlaceHeadline } from '../components/PlaceHeadline';
import { voteKeyOf } from '../voteKeyOf';

interface Props {
  vote: Vote;
  /** Leads with a large picture, once the place has loaded. */
  pictured?: boolean;
}

/** A decided vote, which opens its result. */
export const WinnerRow = memo(function Winner({ vote, pictured }: Props) {
  const now = useNow(HOUR);
  const navigation = useAppNavigation();
  const { result, winnerPlaceId } = vote;
  const place = usePlace(pictured ? winnerPlaceId : undefined).data;
  if (!result || !winnerPlaceId) {
    return null;
  }
  const summary = `${dayWords(vote.mealAt, now)} · ${howItWon(vote, result)}`;
  const open = () => navigation.navigate('Vote', voteKeyOf(vote));

  return place ? (
    <Card padding="none" gap="none">
      <Touchable label={`${place.name}, ${summary}`} onPress={open}>
        <View style={styles.picture}>
          <PlacePhoto place={place} />
          <Scrim>
            <PlaceHeadline
              name={place.name}
              tone="white"
              numberOfLines={2}
              heading={false}
            />
            <PlaceFacts place={place} tone="white" />
          </Scrim>
        </View>
        <ListRow icon="trophy" title={summary} chevron style={styles.summary} />
      </Touchable>
      <View style={styles.credit}>
        <GoogleCredit place={place} />
      </View>
    </Card>
  ) : (
    <Card padding="md">
      <PlaceRow
        place={winnerPlaceId}
        subtitle={summary}
        chevron
        onPress={open}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  picture: { height: 240 },
  summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  credit: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
