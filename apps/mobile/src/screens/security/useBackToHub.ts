import { useNavigation } from '@react-navigation/native';
import { useSessionStage } from '../../context/session';
import { backTo } from '../../utils/stackActions';

/** Leaves a finished step for the hub, which shows the new state, however the step was reached. */
export function useBackToHub(): () => void {
  const navigation = useNavigation();
  const hub = useSessionStage() === 'locked' ? 'Unlock' : 'SecurityHub';
  return () => navigation.dispatch(backTo(hub));
}
