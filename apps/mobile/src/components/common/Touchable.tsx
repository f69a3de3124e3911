import { useId, type ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { isStrayTap } from './secondTap';

/** A button with no look of its own, which shows that it is pressed or disabled. */
export function Touchable({
  style,
  disabled,
  onPress,
  ...rest
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }): ReactNode {
  const id = useId();
  const press = (event: GestureResponderEvent): unknown =>
    isStrayTap(id, event?.nativeEvent) ? undefined : onPress?.(event);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }, disabled && { opacity: 0.5 }]}
      {...rest}
    />
  );
}
