import { CameraView, scanFromURLAsync } from 'expo-camera';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { requireCamera } from './camera';

export interface QrCameraProps {
  /** Called again and again while a code is in view. */
  onCode: (text: string) => void;
  /** The camera was refused, or would not start. */
  onUnavailable: () => void;
}

/** Fills its parent with the back camera, asking for it first. */
export function QrCamera({ onCode, onUnavailable }: QrCameraProps): ReactNode {
  const [isAllowed, setAllowed] = useState(false);
  const giveUp = useEffectEvent(onUnavailable);
  useEffect(() => {
    requireCamera().then(
      () => setAllowed(true),
      () => giveUp(),
    );
  }, []);
  if (!isAllowed) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={onUnavailable}
    />
  );
}

export async function readQrInPhoto(uri: string): Promise<string | undefined> {
  return (await scanFromURLAsync(uri, ['qr']))[0]?.data;
}
