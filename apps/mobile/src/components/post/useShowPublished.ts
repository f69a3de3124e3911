import { useNavigation } from '@react-navigation/native';
import { replaceWith } from '../../utils/stackActions';

/** Swaps a form for what it has just published, so that going back skips the form. */
export function useShowPublished(
  screen: 'JobDetail' | 'ListingDetail' | 'ProjectDetail',
): (post: { id: string }) => void {
  const navigation = useNavigation();
  return ({ id }) => {
    if (navigation.isFocused()) navigation.dispatch(replaceWith(screen, { id }));
  };
}
