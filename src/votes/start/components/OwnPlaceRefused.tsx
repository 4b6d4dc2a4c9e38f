import { compact, union, without } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import {
  failedFilters,
  loosenToAdmit,
  roundCenter,
  type FilterName,
} from '../../../../domain';
import { Card } from '../../../components';
import { GoogleCredit, PlaceRow, usePlace } from '../../../places';
import { useNow } from '../../../store';
import { ownPlaceWords } from '../setbackWords';
import type { NewVote } from '../useNewVote';
import { SetbackScreen } from './SetbackScreen';

type Props = { vote: NewVote; placeId: string; loosen: FilterName };

export function OwnPlaceRefused({ vote, placeId, loosen }: Props) {
  const place = usePlace(placeId).data;
  const now = useNow();
  const { filters, mealAt = now } = vote.form.choices;
  const { center } = vote.where;
  const outing = center && { filters, mealAt, center: roundCenter(center) };
  const eased = place && outing && loosenToAdmit(place, outing);
  // The server names the first filter in the way; the offer eases them all, so each is told.
  const failed = union(
    [loosen],
    place && outing ? failedFilters(place, outing) : [],
  );

  return (
    <SetbackScreen
      title="One of your places doesn’t fit"
      cause={failed.map(name => ownPlaceWords[name].why).join(' ')}
      remedies={compact([
        eased && {
          label:
            failed.length > 1
              ? 'Loosen those filters'
              : ownPlaceWords[loosen].offer,
          onPress: () => vote.start({ filters: eased }),
        },
        {
          label: 'Start without it',
          onPress: () =>
            vote.start({ ownPlaceIds: without(vote.ownPlaces.ids, placeId) }),
        },
      ])}
      onBack={vote.backToForm}
    >
      <Card padding="md" gap="sm" style={styles.place}>
        <PlaceRow place={placeId} />
        <GoogleCredit />
      </Card>
    </SetbackScreen>
  );
}

const styles = StyleSheet.create({ place: { alignSelf: 'stretch' } });
