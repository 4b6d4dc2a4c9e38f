import Animated, { LinearTransition } from 'react-native-reanimated';
import type { Count, Vote } from '../../../domain';
import { Card, FirstFew, Stack } from '../../components';
import { durations } from '../../theme';
import { useOpenPlace } from '../useOpenPlace';
import { StandingRow } from './StandingRow';

const CHANGE_PLACES = LinearTransition.duration(durations.entrance);

interface Props {
  vote: Vote;
  count: Count;
  /** How many show until the rest are asked for. */
  preview: number;
}

/** The bar chart. Each row opens its place, with who backed it. */
export function Standings({
  vote,
  count: { standings, ballotCount },
  preview,
}: Props) {
  const openPlace = useOpenPlace(vote);
  const topScore = standings[0]?.score;
  return (
    <Card>
      <FirstFew items={standings} count={preview}>
        {shown => (
          <Stack role="list" aria-label="Standings">
            {shown.map(standing => (
              <Animated.View
                key={standing.placeId}
                role="listitem"
                layout={CHANGE_PLACES}
              >
                <StandingRow
                  {...standing}
                  vote={vote}
                  ballotCount={ballotCount}
                  isLeading={standing.score > 0 && standing.score === topScore}
                  onOpen={openPlace}
                />
              </Animated.View>
            ))}
          </Stack>
        )}
      </FirstFew>
    </Card>
  );
}
