import { StackActions, useNavigation } from '@react-navigation/native';

/** Leaves a finished step for the hub, which shows the new state, however the step was reached. */
export function useBackToHub(): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(StackActions.popTo('SecurityHub'));
}
