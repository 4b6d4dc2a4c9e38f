import type { Dinner } from '../../../domain';
import { Icon, Pill, Row, Skeleton, Text } from '../../components';
import { placeName, usePlace } from '../../places';
import { CountdownText } from '../../time';
import { useDateVote } from '../useDateVote';

export function usePlaceWords(dinner: Dinner) {
  const place = usePlace(dinner.placeId);
  const vote = useDateVote(dinner);
  if (dinner.isSkipped) {
    return 'Skipped';
  }
  if (vote) {
    return 'Voting now';
  }
  return dinner.placeId ? placeName(place) : 'No place yet';
}

/** One line on where a date stands: skipped, being voted on, or its place. */
export function DatePlace({ dinner }: { dinner: Dinner }) {
  const words = usePlaceWords(dinner);
  const place = usePlace(dinner.placeId);
  const vote = useDateVote(dinner);

  if (dinner.isSkipped) {
    return <Text tone="muted">{words}</Text>;
  }
  if (vote) {
    return (
      <Row>
        <Pill
          dot
          tone="action"
          label={
            <>
              {words} · <CountdownText deadline={vote.deadline} />
            </>
          }
        />
      </Row>
    );
  }
  if (dinner.placeId && place.status === 'loading') {
    return <Skeleton width="50%" />;
  }
  const settled = dinner.voteId ? 'trophy' : 'location';
  return (
    <Row gap="xs">
      <Icon
        name={dinner.placeId ? settled : 'location-outline'}
        size={14}
        tone={dinner.placeId ? 'action' : 'muted'}
      />
      <Text tone={dinner.placeId ? 'ink' : 'muted'} numberOfLines={1} grow>
        {words}
      </Text>
    </Row>
  );
}
