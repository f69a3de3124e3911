import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { use, type ReactNode } from 'react';

interface Props {
  target: Parameters<typeof useScrollToTop>[0];
}

function Listener({ target }: Props): ReactNode {
  useScrollToTop(target);
  return null;
}

/** On a tab's screen, pressing that tab again goes back to the top. */
export function TabScrollsToTop({ target }: Props): ReactNode {
  return use(BottomTabBarHeightContext) !== undefined && <Listener target={target} />;
}
