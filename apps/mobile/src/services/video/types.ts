export type VideoSource = 'camera' | 'library';

/** A video as the picker hands it over. A measure that it could not take is undefined. */
export interface PickedVideo {
  uri: string;
  durationSec?: number;
  width?: number;
  height?: number;
}

/** A video in the app's own storage, where it outlives a restart. */
export interface KeptFile {
  name: string;
  bytes: number;
}

export type KeptVideo = KeptFile & Omit<PickedVideo, 'uri'>;

export interface VideoPicker {
  sources: VideoSource[];
  /** Undefined if the user backed out. */
  pick(source: VideoSource): Promise<PickedVideo | undefined>;
  /** A recording that was never handed over, because the app had been ended meanwhile. */
  findUnclaimed(): Promise<PickedVideo | undefined>;
}

export interface VideoFiles {
  keep(uri: string): Promise<KeptFile>;
  /** An address to play or compress it from. Undefined if the system has cleared it. */
  locate(name: string): Promise<string | undefined>;
  /** One part of it, so that the whole is never in memory. */
  read(name: string, start: number, end: number): Promise<Blob | Uint8Array>;
  /** Lets the user save it outside the app. */
  offer(name: string): Promise<void>;
  discard(name: string): Promise<void>;
  discardAll(): Promise<void>;
}

export interface VideoCompressor {
  /** False when the video would be sent as it is. */
  wouldShrink(video: KeptVideo): boolean;
  /** Resolves to the address of a copy that the server can publish without encoding. Fails if it is not whole. */
  compress(
    uri: string,
    video: KeptVideo,
    watch: { signal: AbortSignal; onProgress: (fraction: number) => void },
  ): Promise<string>;
}
