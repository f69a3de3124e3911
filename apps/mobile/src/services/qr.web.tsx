import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { QrCameraProps } from './qr';

const SCAN_EVERY_MS = 250;

async function decode(
  picture: CanvasImageSource,
  width: number,
  height: number,
): Promise<string | undefined> {
  // Few visits scan a code, so the decoder stays out of the first load.
  const { default: decodeQR } = await import('qr/decode.js');
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const drawing = canvas.getContext('2d');
  if (!drawing || width === 0) return undefined;
  drawing.drawImage(picture, 0, 0);
  try {
    return decodeQR(drawing.getImageData(0, 0, width, height));
  } catch {
    // It throws for a picture with no code in it.
    return undefined;
  }
}

/** The camera library's own web scanner would fetch its decoder from a CDN. */
export function QrCamera({ onCode, onUnavailable }: QrCameraProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const giveUp = useEffectEvent(onUnavailable);
  const scan = useEffectEvent(async () => {
    const { current } = video;
    const code = current && (await decode(current, current.videoWidth, current.videoHeight));
    // The scanner may have closed while the decoder was loading.
    if (code && video.current) onCode(code);
  });

  useEffect(() => {
    const open = async (): Promise<MediaStream> => {
      const stream = await navigator.mediaDevices.getUserMedia({
        video: { facingMode: 'environment' },
      });
      if (video.current) video.current.srcObject = stream;
      return stream;
    };
    const opening = open().catch(() => void giveUp());
    const timer = setInterval(() => void scan().catch(() => giveUp()), SCAN_EVERY_MS);
    return () => {
      clearInterval(timer);
      void opening.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    };
  }, []);

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}

export async function readQrInPhoto(uri: string): Promise<string | undefined> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  return decode(image, image.naturalWidth, image.naturalHeight);
}
