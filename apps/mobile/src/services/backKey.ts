import { BackHandler } from 'react-native';

/** Takes Android's back button from earlier listeners, until the returned function is called. */
export function onBackKey(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
