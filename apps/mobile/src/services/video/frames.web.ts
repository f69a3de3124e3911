import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import type { Frame, FrameRequest } from './frames';

/** From an element of its own, so that the preview does not jump about. */
export async function framesOf({ uri, momentsMs, height }: FrameRequest): Promise<Frame[]> {
  const video = Object.assign(document.createElement('video'), { muted: true, src: uri });
  const next = (event: 'onloadedmetadata' | 'onseeked'): Promise<unknown> =>
    new Promise((resolve, reject) => Object.assign(video, { [event]: resolve, onerror: reject }));
  try {
    await next('onloadedmetadata');
    const width = Math.round((height * video.videoWidth) / video.videoHeight);
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const frames: Frame[] = [];
    for (const ms of momentsMs) {
      video.currentTime = ms / SECOND_MS;
      await next('onseeked');
      canvas.getContext('2d')?.drawImage(video, 0, 0, width, height);
      frames.push({ uri: canvas.toDataURL('image/jpeg') });
    }
    return frames;
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}
