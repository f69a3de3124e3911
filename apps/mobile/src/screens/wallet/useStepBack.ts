import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** While a screen shows a later step, going back returns to the earlier one and keeps the screen. */
export function useStepBack(isOnLaterStep: boolean, stepBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(isOnLaterStep, ({ data: { action } }) => {
    if (['GO_BACK', 'POP'].includes(action.type)) stepBack();
    else navigation.dispatch(action);
  });
}
