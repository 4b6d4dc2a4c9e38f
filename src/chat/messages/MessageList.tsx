import { useState, type Ref } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Group, Message } from '../../../domain';
import { IconButton } from '../../components';
import type { FeedSource } from '../../store';
import { spacing } from '../../theme';
import type { Post } from './conversation';
import { EarlierMessages } from './EarlierMessages';
import { MessageRow } from './MessageRow';
import type { Line } from './timeline';

/** Within this distance of the latest message the list follows new ones; further back it holds still. */
const FOLLOWS_WITHIN = 160;

type Props = {
  group: Group;
  /** Newest first: the list is drawn from the bottom. */
  lines: Line[];
  history: FeedSource<Message[]>;
  onChoose(post: Post): void;
  onShowLatest(): void;
  ref: Ref<FlatList<Line>>;
};

export function MessageList({
  group,
  lines,
  history,
  onChoose,
  onShowLatest,
  ref,
}: Props) {
  const [isReadingBack, setReadingBack] = useState(false);
  return (
    <>
      <FlatList
        ref={ref}
        inverted
        role="group"
        aria-label="Messages"
        data={lines}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => (
          <MessageRow {...item} group={group} onChoose={onChoose} />
        )}
        ListFooterComponent={<EarlierMessages history={history} />}
        onEndReached={history.loadMore}
        onEndReachedThreshold={1}
        initialNumToRender={15}
        windowSize={7}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: FOLLOWS_WITHIN,
        }}
        onScroll={({ nativeEvent }) =>
          setReadingBack(nativeEvent.contentOffset.y > FOLLOWS_WITHIN)
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isReadingBack && (
        <IconButton
          icon="chevron-down"
          variant="raised"
          label="Go to the latest message"
          onPress={onShowLatest}
          style={styles.latest}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  latest: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
