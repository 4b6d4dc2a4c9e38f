import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import type { Count, Vote } from '../../../domain';
import { Button, Card, Stack } from '../../components';
import { durations, spacing } from '../../theme';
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
  const [isWhole, setWhole] = useState(standings.length <= preview + 1);
  const openPlace = useOpenPlace(vote);
  const topScore = standings[0]?.score;
  return (
    <Card>
      <Stack role="list" aria-label="Standings">
        {(isWhole ? standings : standings.slice(0, preview)).map(standing => (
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
      {!isWhole && (
        <Button
          variant="link"
          label={`Show all ${standings.length}`}
          onPress={() => setWhole(true)}
          style={styles.more}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ more: { marginVertical: -spacing.sm } });
