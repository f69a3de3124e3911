import { useNavigation } from '@react-navigation/native';
import { backTo } from '../../utils/stackActions';

/** Leaves a finished step for the hub, which shows the new state, however the step was reached. */
export function useBackToHub(): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(backTo('SecurityHub'));
}
