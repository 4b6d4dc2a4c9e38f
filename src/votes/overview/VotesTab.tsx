import { partition } from 'es-toolkit';
import { FlatList, StyleSheet } from 'react-native';
import { currentWinners, HOUR, type Group } from '../../../domain';
import { pastVotesFeed } from '../../api/votes';
import {
  Button,
  EmptyState,
  Loaded,
  Notice,
  Row,
  Screen,
  SectionHeader,
  SkeletonRows,
  Stack,
} from '../../components';
import { useNameOf } from '../../groups/useNameOf';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { GoogleCredit } from '../../places';
import { useFeed, useIsOnline, useNow } from '../../store';
import { spacing } from '../../theme';
import { OpenVoteCard } from './OpenVoteCard';
import { useMyOpenVotes, useRunningVote } from './useMyOpenVotes';
import { WinnerRow } from './WinnerRow';

/** A group's open votes and coming meals, over its past winners. */
export function VotesTab({ group }: { group: Group }) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const groupId = group.id;
  const nameOf = useNameOf(group);
  const open = useMyOpenVotes(groupId);
  const openVotes = open.data ?? [];
  const past = useFeed(pastVotesFeed(groupId));
  const coming = currentWinners(group, useNow(HOUR));
  const [current, bygone] = partition(past.data ?? [], ({ id }) =>
    coming.some(({ voteId }) => voteId === id),
  );
  const running = useRunningVote(groupId);

  return (
    <Screen
      scroll={false}
      padded={false}
      footer={
        running ? (
          <Button
            label="Go to the vote"
            onPress={() =>
              navigation.navigate('Vote', { groupId, voteId: running.id })
            }
          />
        ) : (
          <Button
            label="Start a vote"
            icon="restaurant"
            onPress={() => navigation.navigate('NewVote', { groupId })}
          />
        )
      }
    >
      <FlatList
        data={bygone}
        renderItem={({ item }) => <WinnerRow vote={item} />}
        // Each row that is drawn may cost a Google look-up, so few are drawn beyond the screen.
        windowSize={3}
        onEndReachedThreshold={0.25}
        onEndReached={() => past.hasMore && past.loadMore()}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Stack>
            {openVotes.map(vote => (
              <OpenVoteCard
                key={vote.id}
                group={group}
                vote={vote}
                title={`Started by ${nameOf(vote.starterId, 'you')}`}
              />
            ))}
            {open.status === 'error' && (
              <Notice
                tone="error"
                message="We couldn’t check for an open vote."
                action={{ label: 'Retry', onPress: open.retry }}
              />
            )}
            {current.length > 0 && <SectionHeader title="Where we’re eating" />}
            {current.map(vote => (
              <WinnerRow key={vote.id} vote={vote} pictured />
            ))}
            {bygone.length > 0 && (
              <Row justify="between" align="baseline">
                <SectionHeader title="Past winners" />
                <GoogleCredit />
              </Row>
            )}
          </Stack>
        }
        ListEmptyComponent={
          current.length > 0 ? null : (
            <Loaded source={past} compact={openVotes.length > 0}>
              {() =>
                openVotes.length > 0 ? (
                  <EmptyState
                    dish="trophy"
                    title="Your first winner is on its way"
                    hint="Every place you pick together is kept here."
                  />
                ) : (
                  <EmptyState
                    dish="ballot"
                    title="Where shall we eat?"
                    hint="Start a vote and we’ll find places nearby with something for everyone."
                  />
                )
              }
            </Loaded>
          )
        }
        ListFooterComponent={
          past.hasMore && isOnline ? <SkeletonRows count={1} /> : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
