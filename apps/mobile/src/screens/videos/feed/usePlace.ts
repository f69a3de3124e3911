import type { FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useCue } from '../player/players';
import { placeIn, type Place } from '../videos.model';

const JUMP_RETRY_MS = 30;

interface Paging<Page> extends Place {
  list: RefObject<FlashListRef<Page> | null>;
  /** False until the list has reached the page that it opens on. */
  hasArrived: boolean;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Which page has the screen. It keeps the screen when pages before it come or go. */
export function usePlace<Page extends { id: string }>(
  pages: Page[],
  startId: string | undefined,
  pageHeight: number,
): Paging<Page> {
  const list = useRef<FlashListRef<Page>>(null);
  const [place, setPlace] = useState(() => placeIn(pages, { id: startId, index: 0 }));
  const [shifts, setShifts] = useState(0);
  const [hasArrived, setArrived] = useState(false);
  const { id, index, goneId } = placeIn(pages, place);
  if (index !== place.index) setShifts(shifts + 1);
  if (id !== place.id || index !== place.index) setPlace({ id, index, goneId });
  if (index === 0 && !hasArrived) setArrived(true);

  const align = useEffectEvent(() =>
    list.current?.scrollToOffset({ offset: index * pageHeight, animated: false }),
  );
  useLayoutEffect(() => {
    if (shifts > 0) align();
  }, [shifts]);
  // `initialScrollIndex` goes by a guessed height, and a jump falls short until a page is measured.
  useEffect(() => {
    if (hasArrived) return undefined;
    const timer = setInterval(() => align(), JUMP_RETRY_MS);
    return () => clearInterval(timer);
  }, [hasArrived]);

  // Scroll events can outrun drawing, so `index` may be behind them.
  const lastReached = useRef(index);
  useLayoutEffect(() => void (lastReached.current = index), [index]);
  const onScroll: Paging<Page>['onScroll'] = ({ nativeEvent }) => {
    const reached = Math.round(nativeEvent.contentOffset.y / pageHeight);
    const page = pages[reached];
    // A browser scrolls a covered screen back to its top.
    if (!page || nativeEvent.layoutMeasurement.height === 0) return;
    if (!hasArrived) return setArrived(reached === index);
    if (reached === lastReached.current) return;
    lastReached.current = reached;
    useCue.setState({ pageId: page.id });
    setPlace({ id: page.id, index: reached });
  };
  return { id, index, list, hasArrived, onScroll };
}
