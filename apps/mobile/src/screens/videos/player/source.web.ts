import { absoluteUrl } from '@lcs/client/connection';
import type { VideoSource } from 'expo-video';
import type { SourceRequest } from './sourceRequest';

const CAN_PACE = 'MediaSource' in globalThis && 'DecompressionStream' in globalThis;

function loadPacer(): Promise<typeof import('./paced/stream')> {
  return import('./paced/stream');
}

/** A browser fetches a plain MP4 as fast as the link allows, so it is handed the clip in pieces. */
export async function openSource(request: SourceRequest): Promise<VideoSource> {
  const { url, headUrl } = request.rendition;
  if (!CAN_PACE || !headUrl) return { uri: absoluteUrl(url) };
  const head = fetch(absoluteUrl(headUrl), { signal: request.signal });
  const uri = await Promise.all([loadPacer(), head])
    .then(([{ openStream }, response]) => openStream(response, request))
    // The file itself still plays, or shows its own failure.
    .catch(() => absoluteUrl(url));
  return { uri };
}

/** Loads the code that paces clips, so that the first one need not wait for it. */
export function prepareSources(): void {
  if (CAN_PACE) loadPacer().catch(() => undefined);
}
