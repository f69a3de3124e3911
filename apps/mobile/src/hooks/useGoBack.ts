import { useNavigation } from '@react-navigation/native';

/** Leaves the screen. One opened by its link has nothing behind it, so it goes to the first there is. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.canGoBack()) return navigation.goBack();
    navigation.reset({ routes: [{ name: navigation.getState()?.routeNames[0] as never }] });
  };
}
