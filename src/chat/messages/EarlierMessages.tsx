import type { Message } from '../../../domain';
import { CHAT_PAGE_SIZE } from '../../api/chat';
import { Button, Notice, Text } from '../../components';
import { useIsOnline, type FeedSource } from '../../store';

/** What stands above the oldest message shown: the way to more, or why there is none. */
export function EarlierMessages({
  history: { data, status, problem, hasMore, isLive, loadMore, retry },
}: {
  history: FeedSource<Message[]>;
}) {
  const isOnline = useIsOnline();
  const mayHaveMore = isLive ? hasMore : !data || data.length >= CHAT_PAGE_SIZE;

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
  if (!isOnline && mayHaveMore) {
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
