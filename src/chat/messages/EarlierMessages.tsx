import type { Message } from '../../../domain';
import { Button, Notice, Text } from '../../components';
import { useIsOnline, type FeedSource } from '../../store';

/** What stands above the oldest message shown: the way to more, or why there is none. */
export function EarlierMessages({
  history: { data, status, problem, hasMore, loadMore, retry },
}: {
  history: FeedSource<Message[]>;
}) {
  const isOnline = useIsOnline();

  if (status === 'error' && problem) {
    return (
      <Notice
        tone="error"
        title="Earlier messages didn’t load."
        message={problem.message}
        action={{ label: 'Retry', onPress: retry }}
      />
    );
  }
  if (!isOnline && (hasMore || !data)) {
    return (
      <Text variant="caption" tone="muted" align="center">
        Earlier messages load when you’re back online
      </Text>
    );
  }
  return (
    hasMore && (
      <Button variant="link" label="Earlier messages" onPress={loadMore} />
    )
  );
}
