import { Refusal } from '@lcs/contracts/refusal';
import { Camera } from 'expo-camera';
import { AppState, Linking } from 'react-native';

/** The picker does not ask for the camera by itself. Throws a refusal that says what to do. */
export async function requireCamera(): Promise<void> {
  if (!(await Camera.requestCameraPermissionsAsync()).granted) throw new Refusal('camera_denied');
}

/** Once the system will no longer ask, only its settings can allow it. Resolves on coming back. */
export async function reconsiderCamera(): Promise<void> {
  const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
  if (granted || canAskAgain) return;
  await Linking.openSettings();
  await new Promise<void>((resolve) => {
    const listening = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      listening.remove();
      resolve();
    });
  });
}
