import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

// A browser pages by these, where a phone needs only `pagingEnabled`.
const SNAP = Platform.select({
  web: { scrollSnapAlign: 'start', scrollSnapStop: 'always' },
}) as ViewStyle;

interface Props {
  height: number;
  isActive: boolean;
  children: ReactNode;
}

/** One screenful of the feed. A screen reader finds only the one in view. */
export function PageFrame({ height, isActive, children }: Props): ReactNode {
  return (
    <View role="article" aria-hidden={!isActive} style={[{ height }, styles.page, SNAP]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ page: { overflow: 'hidden' } });
