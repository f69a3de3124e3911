import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has a screen reader say this, after whatever it is saying. */
export function announce(text: string): void {
  if (Platform.OS === 'ios')
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  else AccessibilityInfo.announceForAccessibility(text);
}

/** For the text of a live region. TalkBack and browsers read those out, and VoiceOver does not. */
export function useSpokenOnIos(text: string | false | null | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios') announce(text);
  }, [text]);
}
