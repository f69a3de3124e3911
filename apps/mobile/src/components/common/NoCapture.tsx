import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, type ReactNode } from 'react';
import { blockCapture } from '../../services/screenCapture';

/** Blocks screen capture while its screen is on top, or its sheet is open. */
export function NoCapture(): ReactNode {
  const screen = use(NavigationContext);
  useEffect(() => {
    let unblock: (() => void) | undefined;
    function follow(isOnTop: boolean): void {
      if (isOnTop) unblock ??= blockCapture();
      else unblock = void unblock?.();
    }
    follow(screen?.isFocused() ?? true);
    const stops = [
      screen?.addListener('focus', () => follow(true)),
      screen?.addListener('blur', () => follow(false)),
      () => follow(false),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [screen]);
  return null;
}
