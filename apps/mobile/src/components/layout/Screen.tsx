import { SPACE } from '@lcs/client/tokens';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../theme/theme';
import { Glow } from './Glow';
import { TopBar } from './headers';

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
    // Android draws edge to edge, so it no longer resizes the window for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so a footer's room for that may go beneath it.
      keyboardVerticalOffset={footer ? -bottom : 0}
      style={[styles.page, { paddingTop: top }]}
    >
      {glow && <Glow />}
      {title !== undefined && <TopBar title={title} actions={actions} />}
      <View style={styles.body}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottom + SPACE.md }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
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
  return (
    <Frame {...frame}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <RefreshControl {...pull} />}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACE.section + (frame.footer ? 0 : bottom) },
        ]}
      >
        {children}
      </ScrollView>
    </Frame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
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
