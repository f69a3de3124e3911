import { links, type AppLink } from '@lcs/contracts/links';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { adhkarTimeNamed } from '../api/worship/reminders';
import { useOpenLink } from '../hooks/useOpenLink';
import { push } from '../services/push';

function reminderLink(id: string): AppLink | undefined {
  const time = adhkarTimeNamed(id);
  return time && links.adhkar({ time });
}

/** Opens what a tapped notification is about. One that started the app waits until it can navigate. */
export function useNotificationTaps(): void {
  const root = use(NavigationContainerRefContext);
  const [isReady, setReady] = useState(() => root?.isReady() ?? false);
  useEffect(() => root?.addListener('ready', () => setReady(true)), [root]);
  const openLink = useEffectEvent(useOpenLink());
  useEffect(() => {
    if (!isReady) return undefined;
    return push.onLocalTapped(({ id, link = reminderLink(id) }) => link && openLink(link));
  }, [isReady]);
}
