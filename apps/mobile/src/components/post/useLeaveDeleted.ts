import { useNavigation } from '@react-navigation/native';
import { useGoBack } from '../../hooks/useGoBack';

/** Leaves the screen of a post just deleted, unless the user has moved on meanwhile. */
export function useLeaveDeleted(): () => void {
  const navigation = useNavigation();
  const goBack = useGoBack();
  return () => {
    if (navigation.isFocused()) goBack();
  };
}
