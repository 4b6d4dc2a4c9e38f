import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  EmptyState,
  Loaded,
  Row,
  SkeletonCard,
  Text,
} from '../../components';
import {
  obstacleWords,
  SearchCenterButton,
  SearchCenterSheet,
  type SearchCenter,
} from '../../location';
import type { Source } from '../../store';
import { touchSize } from '../../theme';

type Props<Picks> = {
  title: string;
  where: SearchCenter;
  source: Source<Picks>;
  isEmpty: boolean;
  emptyHint: string;
  children(picks: NonNullable<Picks>): ReactNode;
};

/** A list of suggestions around the search centre, and all that may stand in its place. */
export function NearbyPicks<Picks>({
  title,
  where,
  source,
  isEmpty,
  emptyHint,
  children,
}: Props<Picks>) {
  const obstacle = where.center ? undefined : where.obstacle;
  return (
    <>
      <Row wrap gap="none" justify="between" style={styles.top}>
        <Text variant="heading" heading>
          {title}
        </Text>
        {!obstacle && <SearchCenterButton where={where} />}
      </Row>
      {obstacle ? (
        <Card>
          <EmptyState
            compact
            dish="pin"
            title="Where are you eating?"
            hint={`${obstacleWords[obstacle]}. An address or a neighbourhood will do.`}
            action={{ label: 'Type an address', onPress: where.startChoosing }}
          />
        </Card>
      ) : (
        <Loaded<Picks | null>
          compact
          source={isEmpty ? { ...source, data: null } : source}
          skeleton={
            <>
              <SkeletonCard />
              <SkeletonCard />
            </>
          }
          empty={
            <EmptyState
              compact
              dish="search"
              title="Nothing to suggest here"
              hint={emptyHint}
              action={{
                label: 'Look somewhere else',
                variant: 'tinted',
                onPress: where.startChoosing,
              }}
            />
          }
        >
          {children}
        </Loaded>
      )}
      <SearchCenterSheet where={where} />
    </>
  );
}

const styles = StyleSheet.create({ top: { minHeight: touchSize } });
