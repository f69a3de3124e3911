import { SPACE } from '@lcs/client/tokens';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { makeStyles } from '../../theme/theme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { useBottomInset } from './Screen';

export const ADD_BUTTON_SIZE = 58;

export interface AddButtonProps {
  label: string;
  onPress: () => void;
}

export function AddButton({ label, onPress }: AddButtonProps): ReactNode {
  const styles = useStyles();
  const bottom = useBottomInset() + SPACE.gutter;
  const scale = useSharedValue(1);
  const spring = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={[styles.holder, { bottom }, spring]}>
      <Touchable
        aria-label={label}
        onPress={onPress}
        onPressIn={() => scale.set(withSpring(0.9))}
        onPressOut={() => scale.set(withSpring(1))}
        style={styles.button}
      >
        <Icon glyph={Plus} ink="onAccent" size={26} />
      </Touchable>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  holder: { position: 'absolute', end: SPACE.gutter },
  button: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: ADD_BUTTON_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
    boxShadow: '0 6px 16px #00000040',
  },
}));
