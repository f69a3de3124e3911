import { SPACE } from '@lcs/client/tokens';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useRef, useState, type ReactNode } from 'react';
import { Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../theme/theme';
import { FaultFinder, PageFaults } from '../forms/faultFinder';
import { Glow } from './Glow';
import { TopBar } from './headers';
import { KeyboardSafeView } from './KeyboardSafeView';
import { TabScrollsToTop } from './TabScrollsToTop';

/** In a browser, a keyboard can scroll a page that has no buttons only if the page takes focus. */
const SCROLLER_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;

export interface FrameProps {
  /** Gives the screen a top bar with a back button. Tabs have none. */
  title?: string;
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  glow?: boolean;
  children: ReactNode;
}

/** How much of the bottom edge the tab bar or the home bar covers. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) ?? bottom;
}

export function usePullToRefresh(onRefresh: (() => unknown) | undefined): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void Promise.resolve(onRefresh?.()).finally(() => setRefreshing(false));
    },
  };
}

/** The page, clear of the status bar and the keyboard, for content that scrolls by itself. */
export function Frame({ title, actions, footer, glow, children }: FrameProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  return (
    <KeyboardSafeView spare={footer ? bottom : 0} style={[styles.page, { paddingTop: top }]}>
      {glow && <Glow />}
      {title !== undefined && <TopBar title={title} actions={actions} />}
      <View style={styles.body}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottom + SPACE.md }]}>{footer}</View>
      ) : null}
    </KeyboardSafeView>
  );
}

/** A page whose children scroll, stacked with the standard gap. */
export function Screen({
  children,
  onRefresh,
  ...frame
}: FrameProps & { onRefresh?: () => unknown }): ReactNode {
  const styles = useStyles();
  const bottom = useBottomInset();
  const pull = usePullToRefresh(onRefresh);
  const scroller = useRef<ScrollView>(null);
  const top = useRef<View>(null);
  const [faults] = useState(() => new FaultFinder(scroller, top));
  return (
    <PageFaults value={faults}>
      <Frame {...frame}>
        <TabScrollsToTop target={scroller} />
        <ScrollView
          ref={scroller}
          tabIndex={SCROLLER_TAB_INDEX}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <RefreshControl {...pull} />}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: SPACE.section + (frame.footer ? 0 : bottom) },
          ]}
        >
          <View ref={top} collapsable={false} style={styles.top} />
          {children}
        </ScrollView>
      </Frame>
    </PageFaults>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  top: { position: 'absolute', top: 0 },
  body: { flex: 1, overflow: 'hidden' },
  content: { flexGrow: 1, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.md, gap: SPACE.md },
  footer: {
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.md,
    gap: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.page,
  },
}));
