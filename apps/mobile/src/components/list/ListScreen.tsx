import { formatDay } from '@lcs/client/format';
import type { PagedQuery } from '@lcs/client/queries';
import { SPACE } from '@lcs/client/tokens';
import { MAX_PAGE_SIZE } from '@lcs/contracts/fields';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Loaded, OfflineStrip, usableData } from '../common/Loaded';
import { Placard, type PlacardProps } from '../common/Placard';
import { RowsSkeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { ADD_BUTTON_SIZE, AddButton, type AddButtonProps } from '../layout/AddButton';
import { Frame, useBottomInset, usePullToRefresh, type FrameProps } from '../layout/Screen';
import { Stack } from '../layout/Stack';
import { TabRefreshes } from '../layout/TabRefreshes';
import { TabScrollsToTop } from '../layout/TabScrollsToTop';
import { ControlsBar } from './ControlsBar';
import { NextPage } from './NextPage';
import { useSlidingBar } from './useSlidingBar';

// A browser would do it for any scroll, even the one that a search's shorter list causes.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

interface Props<Item> extends Omit<FrameProps, 'children'> {
  query: PagedQuery<Item>;
  /** Rows are recycled: keep no state in them that belongs to one item. */
  renderItem: (item: Item) => ReactNode;
  empty: PlacardProps;
  /** The outline of the rows while they load, where they are not row cards. */
  skeleton?: ReactNode;
  /** A title, search box and chips. They slide away on scrolling down, and return on scrolling up. */
  controls?: ReactNode;
  /** Anything else above the rows, such as a card or a form. It scrolls with them. */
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
  controls,
  header,
  momentOf,
  add,
  onRefresh,
  ...frame
}: Props<Item>): ReactNode {
  const items = usableData(query) ?? [];
  const bottom = useBottomInset() + SPACE.section + (add ? ADD_BUTTON_SIZE : 0);
  const pull = usePullToRefresh(onRefresh ?? query.refetch);
  const list = useRef<FlashListRef<Item>>(null);
  const bar = useSlidingBar();
  // Enlarged, the controls would cover most of a small screen.
  const slides = !useIsLargeText() && controls !== undefined;
  const dayOf = (item: Item | undefined): string | undefined =>
    item && momentOf && formatDay(momentOf(item));

  // Every loaded page is fetched, which is too much to pay for each look at one row of a long list.
  function refetchIfWorthIt(): void {
    if (items.length <= MAX_PAGE_SIZE || Date.now() - query.dataUpdatedAt > MINUTE_MS)
      void query.refetch({ cancelRefetch: false });
  }

  return (
    <Frame {...frame}>
      <TabScrollsToTop target={list} />
      <TabRefreshes onReturn={refetchIfWorthIt} />
      {slides && <ControlsBar bar={bar}>{controls}</ControlsBar>}
      <FlashList
        ref={list}
        onScroll={slides ? bar.onScroll : undefined}
        progressViewOffset={bar.height}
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
          <Stack
            style={[
              styles.header,
              slides && { paddingTop: bar.height + SPACE.xs, paddingBottom: 0 },
            ]}
          >
            {!slides && controls}
            {header}
            {items.length > 0 && <OfflineStrip query={query} />}
            {slides && <View />}
          </Stack>
        }
        ListEmptyComponent={
          <Loaded query={query} skeleton={skeleton}>
            {() => <Placard {...empty} />}
          </Loaded>
        }
        ListFooterComponent={<NextPage query={query} />}
        onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
        // Otherwise a row that arrives at the top would be left above the visible part.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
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
