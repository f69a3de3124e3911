import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_SCALE = 1.3;

/** Whether the user has enlarged text so far that layouts should give it more room. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_SCALE;
}
