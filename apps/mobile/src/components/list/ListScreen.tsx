import { formatDay } from '@lcs/client/format';
import type { PagedQuery } from '@lcs/client/queries';
import { SPACE } from '@lcs/client/tokens';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Loaded, OfflineStrip, usableData } from '../common/Loaded';
import { Placard, type PlacardProps } from '../common/Placard';
import { RowsSkeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { ADD_BUTTON_SIZE, AddButton, type AddButtonProps } from '../layout/AddButton';
import { Frame, useBottomInset, usePullToRefresh, type FrameProps } from '../layout/Screen';
import { Stack } from '../layout/Stack';

interface Props<Item> extends Omit<FrameProps, 'children'> {
  query: PagedQuery<Item>;
  /** Rows are recycled: keep no state in them that belongs to one item. */
  renderItem: (item: Item) => ReactNode;
  empty: PlacardProps;
  /** The outline of the rows while they load, where they are not row cards. */
  skeleton?: ReactNode;
  /** A title, search box and chips. It slides away with the rows. */
  header?: ReactNode;
  /** Puts a date heading above each day's first row. */
  momentOf?: (item: Item) => string;
  add?: AddButtonProps;
  onRefresh?: () => unknown;
}

/** A whole list screen: paging, pull to refresh, and the loading, empty, failed and offline states. */
export function ListScreen<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  skeleton = <RowsSkeleton />,
  header,
  momentOf,
  add,
  onRefresh,
  ...frame
}: Props<Item>): ReactNode {
  const items = usableData(query) ?? [];
  const bottom = useBottomInset() + SPACE.section + (add ? ADD_BUTTON_SIZE : 0);
  const pull = usePullToRefresh(onRefresh ?? query.refetch);
  const dayOf = (item: Item | undefined): string | undefined =>
    item && momentOf && formatDay(momentOf(item));

  return (
    <Frame {...frame}>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <Stack gap="sm" style={styles.item}>
            {dayOf(item) !== dayOf(items[index - 1]) && (
              <Text variant="label" ink="muted">
                {dayOf(item)}
              </Text>
            )}
            {renderItem(item)}
          </Stack>
        )}
        ListHeaderComponent={
          <Stack style={styles.header}>
            {header}
            {items.length > 0 && <OfflineStrip query={query} />}
          </Stack>
        }
        ListEmptyComponent={
          <Loaded query={query} skeleton={skeleton}>
            {() => <Placard {...empty} />}
          </Loaded>
        }
        ListFooterComponent={query.isFetchingNextPage ? <RowsSkeleton count={1} /> : null}
        onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
        // Otherwise a row that arrives at the top would be left above the visible part.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SPACE.gutter, paddingBottom: bottom }}
        {...pull}
      />
      {add && <AddButton {...add} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACE.md },
  item: { paddingBottom: 10 },
});
