import type { ReactNode } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';
import { Loaded, SkeletonRows, Stack, Text } from '../../components';
import { useIsOnline, type FeedSource } from '../../store';
import { spacing } from '../../theme';
import { GoogleCredit } from './GoogleCredit';

type Props<Item> = {
  source: FeedSource<Item[]>;
  renderItem: ListRenderItem<Item>;
  empty: ReactNode;
  skeleton?: ReactNode;
  bottomInset?: number;
};

/** A list of places that reads its next page as its end comes into view. */
export function PlacePages<Item>({
  source,
  renderItem,
  bottomInset = 0,
  ...states
}: Props<Item>) {
  const isOnline = useIsOnline();
  return (
    <FlatList
      data={source.data}
      renderItem={renderItem}
      // A row that is drawn may cost a Google look-up.
      initialNumToRender={4}
      windowSize={3}
      onEndReachedThreshold={0.5}
      onEndReached={source.loadMore}
      contentContainerStyle={[
        styles.list,
        { paddingBottom: spacing.lg + bottomInset },
      ]}
      ListEmptyComponent={<Loaded source={source} {...states} />}
      ListFooterComponent={
        source.data?.length ? (
          <Stack>
            {source.hasMore &&
              (isOnline ? (
                <SkeletonRows count={1} />
              ) : (
                <Text tone="muted" align="center">
                  Older ones load when you’re back online.
                </Text>
              ))}
            <GoogleCredit align="center" />
          </Stack>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
