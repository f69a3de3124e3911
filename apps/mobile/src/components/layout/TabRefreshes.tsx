import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';

interface Props {
  onReturn: (() => unknown) | undefined;
}

function Listener({ onReturn }: Props): ReactNode {
  const isFocused = useIsFocused();
  const wasAway = useRef(false);
  const refresh = useEffectEvent(() => void onReturn?.());
  useEffect(() => {
    if (isFocused && wasAway.current) refresh();
    wasAway.current = !isFocused;
  }, [isFocused]);
  return null;
}

/** A tab stays mounted beneath other screens, so it reads again when the user comes back to it. */
export function TabRefreshes({ onReturn }: Props): ReactNode {
  return use(BottomTabBarHeightContext) !== undefined && <Listener onReturn={onReturn} />;
}
