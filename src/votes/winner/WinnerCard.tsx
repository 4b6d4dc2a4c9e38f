import { StyleSheet } from 'react-native';
import {
  HOUR,
  isDinnerOver,
  whyItWon,
  type Person,
  type Vote,
  type VoteResult,
} from '../../../domain';
import {
  Appear,
  Button,
  Card,
  Faces,
  Pill,
  Row,
  Skeleton,
  Stack,
  Text,
} from '../../components';
import {
  OpenStatus,
  PlaceFacts,
  placeName,
  type PlaceSource,
} from '../../places';
import { useNow } from '../../store';
import { radii, spacing } from '../../theme';
import { dayWords } from '../../time';
import { PlaceHeadline } from '../components/PlaceHeadline';
import { useMealWords } from '../useMealWords';

interface Props {
  vote: Vote;
  result: VoteResult;
  place: PlaceSource;
  supporters: Person[];
}

/** Who won and why, overlapping the photo above it. */
export function WinnerCard({ vote, result, place, supporters }: Props) {
  const now = useNow(HOUR);
  const meal = useMealWords(vote);
  const when = isDinnerOver(vote, now) ? dayWords(vote.mealAt, now) : meal;
  const { support, decider } = whyItWon(vote, result);
  return (
    <Appear style={styles.overlap}>
      <Card align="center" gap="sm" style={styles.card}>
        <Pill
          large
          tone="gradient"
          icon="trophy"
          label={
            vote.passedOver.length > 0
              ? 'We have a new winner'
              : 'We have a winner'
          }
          style={styles.ribbon}
        />
        {place.status === 'loading' ? (
          <Skeleton width="60%" height={34} />
        ) : (
          <PlaceHeadline name={placeName(place)} align="center" />
        )}
        {when ? <Pill icon="calendar" label={when} /> : null}
        {place.data && (
          <Stack gap="xxs" align="center">
            <PlaceFacts place={place.data} align="center" />
            <OpenStatus place={place.data} at={vote.mealAt} inline />
          </Stack>
        )}
        {place.status === 'offline' && (
          <Text tone="muted">Its details load when you’re online.</Text>
        )}
        {place.status === 'error' && (
          <Button
            variant="link"
            icon="refresh"
            label="Load its details again"
            onPress={place.retry}
          />
        )}
        <Row justify="center" style={styles.reason}>
          <Faces people={supporters} max={4} size={26} />
          <Text tone="muted" align={supporters.length > 0 ? 'left' : 'center'}>
            <Text variant="label" tone="ink">
              {support}
            </Text>
            {decider ? `\n${decider}` : null}
          </Text>
        </Row>
      </Card>
    </Appear>
  );
}

const styles = StyleSheet.create({
  overlap: { marginTop: -64 },
  card: { borderRadius: radii.sheet },
  ribbon: { marginTop: -spacing.xxxl },
  reason: { alignSelf: 'stretch' },
});
