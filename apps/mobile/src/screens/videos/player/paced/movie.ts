import { createFile, DataStream, MP4BoxBuffer, type ISOFile, type Sample } from 'mp4box';

/** How far sound and picture may be out of step in the file. */
const MARGIN_SEC = 0.3;

export interface Track {
  id: number;
  mimeType: string;
  /** What a source buffer must be given first. */
  start: ArrayBuffer;
}

function timeOf({ dts, timescale }: Sample): number {
  return dts / timescale;
}

function joined(one: Uint8Array, other: Uint8Array): Uint8Array {
  const both = new Uint8Array(one.length + other.length);
  both.set(one);
  both.set(other, one.length);
  return both;
}

/** Turns the bytes of a plain MP4, as they come, into the fragments that a `MediaSource` takes. */
export class Movie {
  readonly tracks: Track[];
  readonly durationSec: number;
  /** A `MediaSource` waits for ever wherever one track has nothing, as when the sound ends early. */
  readonly hasGap: boolean;
  /** Of all tracks, in the file's order. */
  private readonly samples: Sample[];
  private readonly keyframes: number[];
  private next = 0;
  /** Bytes that do not make a whole sample yet, and where in the file they start. */
  private held: { at: number; bytes: Uint8Array } = { at: 0, bytes: new Uint8Array() };

  private constructor(private readonly file: ISOFile) {
    const { tracks, duration, timescale, videoTracks } = file.getInfo();
    this.durationSec = duration / timescale;
    this.hasGap = tracks.some(
      (track) => track.samples_duration / track.timescale < this.durationSec - MARGIN_SEC,
    );
    this.samples = tracks
      .flatMap(({ id }) => file.getTrackSamplesInfo(id))
      .sort((one, other) => one.offset - other.offset);
    this.keyframes = this.samples.flatMap((sample, index) =>
      sample.is_sync && sample.track_id === videoTracks[0]?.id ? index : [],
    );
    for (const { id } of tracks) file.setSegmentOptions(id, undefined, {});
    file.onSegment = () => undefined;
    this.tracks = file.initializeSegmentation('per-track').map(({ id, buffer }) => {
      const { codec, video } = tracks.find((track) => track.id === id) ?? {};
      return { id, start: buffer, mimeType: `${video ? 'video' : 'audio'}/mp4; codecs="${codec}"` };
    });
  }

  /** Reads as far as the end of the index. What follows it stays in the reader. */
  static async open(reader: ReadableStreamDefaultReader<Uint8Array>): Promise<Movie> {
    const file = createFile(true);
    let bytes: Uint8Array = new Uint8Array();
    while (!file.moov) {
      const { value } = await reader.read();
      if (!value) throw new Error('The file has no index');
      file.appendBuffer(MP4BoxBuffer.fromArrayBuffer(value.slice().buffer, bytes.length));
      bytes = joined(bytes, value);
    }
    const movie = new Movie(file);
    movie.held.bytes = bytes;
    return movie;
  }

  get isAtEnd(): boolean {
    return this.next === this.samples.length;
  }

  /** How far the bytes taken since the last jump reach. */
  get reachedSec(): number {
    return this.isAtEnd ? this.durationSec : timeOf(this.sample(this.next));
  }

  /** Goes on from the keyframe before a moment. Unless `mayGoBack`, only if that skips something. */
  jumpTo(seconds: number, mayGoBack: boolean): void {
    const keyframe =
      this.keyframes.findLast((index) => timeOf(this.sample(index)) <= seconds - MARGIN_SEC) ?? 0;
    if (keyframe <= this.next && !(mayGoBack && seconds + MARGIN_SEC < this.reachedSec)) return;
    this.next = keyframe;
    this.held = { at: this.sample(keyframe).offset, bytes: new Uint8Array() };
  }

  /** The next bytes, up to a moment, or none if they were taken. */
  rangeUpTo(seconds: number): { start: number; end: number } | undefined {
    const last = this.samples.findLast((sample) => timeOf(sample) <= seconds) ?? this.sample(0);
    const [start, end] = [this.held.at + this.held.bytes.length, last.offset + last.size - 1];
    return start <= end ? { start, end } : undefined;
  }

  /** Takes the next bytes, and answers a fragment for each track that they add a sample to. */
  take(more: Uint8Array): Map<number, ArrayBuffer> {
    const { at } = this.held;
    const bytes = joined(this.held.bytes, more);
    const whole: Sample[] = [];
    let used = 0;
    for (; !this.isAtEnd; this.next++) {
      const sample = this.sample(this.next);
      if (sample.offset + sample.size > at + bytes.length) break;
      used = sample.offset + sample.size - at;
      sample.data = bytes.slice(sample.offset - at, used);
      sample.alreadyRead = sample.size;
      whole.push(sample);
    }
    this.held = { at: at + used, bytes: bytes.subarray(used) };

    const fragments = new Map<number, ArrayBuffer>();
    for (const { id } of this.tracks) {
      const numbers = whole.filter((sample) => sample.track_id === id).map(({ number }) => number);
      const fragment =
        numbers.length > 0 &&
        this.file.createFragment(id, Math.min(...numbers), Math.max(...numbers), new DataStream());
      if (fragment) fragments.set(id, fragment.buffer);
    }
    for (const sample of whole)
      this.file.releaseSample(this.file.getTrackById(sample.track_id), sample.number);
    return fragments;
  }

  private sample(index: number): Sample {
    const sample = this.samples[index];
    if (!sample) throw new Error('The file has no such sample');
    return sample;
  }
}
