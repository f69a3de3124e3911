import { SPACE } from '@lcs/client/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bone, Skeleton } from '../../components/common/Skeleton';

const BUBBLE_WIDTHS = ['60%', '45%', '70%', '35%'] as const;
const BUBBLE_HEIGHT = 56;

export function ChatSkeleton(): ReactNode {
  return (
    <Skeleton>
      {BUBBLE_WIDTHS.map((width, index) => (
        <View key={width} style={index % 2 === 0 ? styles.theirs : styles.mine}>
          <Bone width={width} height={BUBBLE_HEIGHT} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  theirs: { alignItems: 'flex-start', paddingTop: SPACE.xs },
  mine: { alignItems: 'flex-end' },
});
