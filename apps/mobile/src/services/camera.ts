import { Refusal } from '@lcs/contracts/refusal';
import { Camera } from 'expo-camera';

/** The picker does not ask for the camera by itself. Throws a refusal that says what to do. */
export async function requireCamera(): Promise<void> {
  if (!(await Camera.requestCameraPermissionsAsync()).granted) throw new Refusal('camera_denied');
}
