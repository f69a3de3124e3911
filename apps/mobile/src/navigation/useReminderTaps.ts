import type { NavigationContainerRefWithCurrent, ParamListBase } from '@react-navigation/native';
import { useEffect } from 'react';
import { adhkarTimeNamed } from '../api/worship/reminders';
import { push } from '../services/push';

/** Opens the adhkar of a tapped reminder. One that started the app waits until it can navigate. */
export function useReminderTaps(
  navigation: NavigationContainerRefWithCurrent<ParamListBase>,
  isReady: boolean,
): void {
  useEffect(() => {
    if (!isReady) return undefined;
    return push.onLocalTapped((id) => {
      const time = adhkarTimeNamed(id);
      if (time) navigation.navigate('Adhkar', { time });
    });
  }, [navigation, isReady]);
}
