import { StyleSheet } from 'react-native';
import {
  barLength,
  scoreWords,
  type Standing,
  type Vote,
} from '../../../domain';
import {
  Icon,
  ProgressBar,
  Row,
  Skeleton,
  Stack,
  Text,
  Touchable,
} from '../../components';
import { placeName, PlacePhoto } from '../../places';
import { spacing } from '../../theme';
import { useVotePlace } from '../useVotePlace';

interface Props extends Standing {
  vote: Vote;
  ballotCount: number;
  isLeading: boolean;
  onOpen(placeId: string): void;
}

export function StandingRow({
  vote,
  placeId,
  score,
  ballotCount,
  isLeading,
  onOpen,
}: Props) {
  const place = useVotePlace(vote, placeId);
  const scored =
    ballotCount > 0 ? scoreWords(vote, score, ballotCount) : 'No votes';
  return (
    <Touchable
      label={`${placeName(place)}, ${scored}`}
      onPress={() => onOpen(placeId)}
      style={styles.row}
    >
      <PlacePhoto place={place.data} placeId={placeId} size={48} />
      <Stack gap="xs" grow>
        <Row justify="between">
          {place.status === 'loading' ? (
            <Skeleton width="50%" />
          ) : (
            <Text variant="title" numberOfLines={3} grow>
              {placeName(place)}
            </Text>
          )}
          {placeId === vote.winnerPlaceId && (
            <Icon name="trophy" size={14} tone="star" />
          )}
          {ballotCount > 0 && (
            <Text
              variant="tag"
              bold
              tabular
              tone={isLeading ? 'action' : 'muted'}
            >
              {scored}
            </Text>
          )}
        </Row>
        <ProgressBar
          value={barLength(vote, score, ballotCount)}
          leading={isLeading}
        />
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
