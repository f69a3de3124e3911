import { absoluteUrl } from '@lcs/client/connection';
import type { VideoSource } from 'expo-video';
import type { SourceRequest } from './sourceRequest';

/** A phone's player paces itself. The disk cache would only fill up with signed URLs. */
export async function openSource({ rendition: { url } }: SourceRequest): Promise<VideoSource> {
  return { uri: absoluteUrl(url), useCaching: !url.includes('?') };
}

/** A phone has nothing to load ahead of its first clip. */
export function prepareSources(): void {}
