import { MAX_VIDEO_SEC, type VideoTrim } from '@lcs/contracts/api/uploads';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import { maxBy, median, minBy, sumBy, windowed } from 'es-toolkit';
import { z } from 'zod';
import { BadClip, flags, run, untrustedInput, type RunOptions } from './ffmpeg';

/** Enough past the limit to know that a clip is too long, without reading all of it. */
const READ_SEC = MAX_VIDEO_SEC + 5;
/** Encoders pad the sound to whole packets at both ends. */
const SOUND_PADDING_SEC = 0.25;
/** A file that ends before this share of its stated length was cut. */
const WHOLE_SHARE = 0.95;

/** Stands for a file whose frames share their times. */
const MAX_FRAME_RATE = 1000;

const numeric = z.coerce.number().optional();

const streamReport = z.object({
  index: z.int(),
  codec_type: z.string().optional(),
  codec_name: z.string().optional(),
  profile: z.string().optional(),
  level: numeric,
  width: z.int().default(0),
  height: z.int().default(0),
  sample_aspect_ratio: z.string().default('1:1'),
  pix_fmt: z.string().optional(),
  field_order: z.string().optional(),
  color_space: z.string().optional(),
  color_transfer: z.string().optional(),
  color_primaries: z.string().optional(),
  channels: z.int().default(0),
  disposition: z.object({ attached_pic: z.int() }),
  side_data_list: z.array(z.object({ rotation: numeric })).default([]),
});
export type Stream = z.infer<typeof streamReport>;

const packetReport = z.object({
  stream_index: z.int(),
  pts_time: numeric,
  dts_time: numeric,
  duration_time: numeric,
  size: z.coerce.number(),
  flags: z.string(),
});
type Packet = z.infer<typeof packetReport> & { time: number };

const fileReport = z.object({
  format: z.object({ format_name: z.string(), start_time: numeric, duration: numeric }),
  streams: z.array(streamReport),
  packets: z.array(packetReport).default([]),
});

export interface Size {
  width: number;
  height: number;
}

/** What an upload really holds, measured from its packets. The size is as it is shown. */
export interface Clip extends Size {
  /** The part that is posted. Every other figure is about that part. */
  trim: VideoTrim | null;
  container: string;
  picture: Stream;
  sound?: Stream;
  isSoundFirst: boolean;
  durationSec: number;
  /** The usual pace. A screen recording pauses whenever nothing moves. */
  frameRate: number;
  pictureBitsPerSec: number;
  totalBitsPerSec: number;
  longestKeyframeGapSec: number;
  isRotated: boolean;
  isStretched: boolean;
  /** An editor trimmed it by hiding frames, which a plain copy would hand to viewers. */
  hasHiddenFrames: boolean;
}

function gapsBetween(times: number[]): number[] {
  return windowed(
    times.toSorted((a, b) => a - b),
    2,
  ).map(([from = 0, to = 0]) => to - from);
}

function shapeOf(picture: Stream): Size & Pick<Clip, 'isRotated' | 'isStretched'> {
  const [across = 1, down = 1] = picture.sample_aspect_ratio.split(':').map(Number);
  const stretch = across > 0 && down > 0 ? across / down : 1;
  const rotation = picture.side_data_list.find((data) => data.rotation)?.rotation ?? 0;
  const stored = { width: picture.width * stretch, height: picture.height };
  const isSideways = Math.abs(Math.round(rotation / 90)) % 2 === 1;
  return {
    ...(isSideways ? { width: stored.height, height: stored.width } : stored),
    isRotated: rotation !== 0,
    isStretched: stretch !== 1,
  };
}

/** The input options that read only the posted part, from `fromSec` into it. */
export function trimFlags(trim: VideoTrim | null, fromSec = 0): string[] {
  const startSec = (trim?.startMs ?? 0) / SECOND_MS + fromSec;
  return flags({ ss: startSec || undefined, to: trim ? trim.endMs / SECOND_MS : undefined });
}

export async function probe(
  path: string,
  trim: VideoTrim | null,
  options: RunOptions,
): Promise<Clip> {
  const entries = `packet=${Object.keys(packetReport.shape).join()}:format=format_name,start_time,duration`;
  const [startSec, endSec] = trim
    ? [trim.startMs / SECOND_MS, trim.endMs / SECOND_MS]
    : [0, Infinity];
  // A seek lands on the keyframe before, which may be far back.
  const part = startSec ? `+${startSec}%+${2 * READ_SEC}` : `%+${READ_SEC}`;
  const { output, log } = await run(
    'ffprobe',
    [
      ...flags({ of: 'json=compact=1', read_intervals: part, show_entries: entries }),
      '-show_streams',
      ...untrustedInput(path),
    ],
    options,
  );
  const report = fileReport.safeParse(JSON.parse(output)).data;
  if (!report) throw new BadClip('unreadable');
  if (log.includes('max pixel count')) throw new BadClip('too_detailed');

  const known = report.streams.filter((stream) => stream.codec_name);
  const picture = known.find(
    ({ codec_type, disposition }) => codec_type === 'video' && !disposition.attached_pic,
  );
  if (!picture) throw new BadClip('no_picture');
  const origin = report.format.start_time ?? 0;
  const isPosted = (time: number): boolean =>
    trim ? time >= origin + startSec && time < origin + endSec : Number.isFinite(time);
  const packetsOf = (stream: Stream): Packet[] =>
    report.packets
      .filter((packet) => packet.stream_index === stream.index)
      .map((packet) => ({ ...packet, time: packet.pts_time ?? packet.dts_time ?? NaN }))
      .filter(({ time }) => isPosted(time));
  const isShown = (packet: Packet): boolean => !packet.flags.includes('D');
  const sound = known.find(
    (stream) =>
      stream.codec_type === 'audio' && stream.channels > 0 && packetsOf(stream).length > 0,
  );

  const stored = packetsOf(picture);
  const frames = stored.filter(isShown);
  const packets = frames.concat(sound ? packetsOf(sound).filter(isShown) : []);
  const timeOf = ({ time }: Packet): number => time;
  const first = minBy(packets, timeOf);
  const last = maxBy(packets, timeOf);
  if (trim && frames.length < 2 && !log) throw new BadClip('empty_trim');
  if (!first || !last) throw new BadClip('damaged');
  const end = last.time + (last.duration_time ?? 0);
  const durationSec = Math.min(end - first.time, endSec - startSec);

  if (durationSec > MAX_VIDEO_SEC + SOUND_PADDING_SEC) throw new BadClip('too_long');
  // ffprobe only complains of a cut file, and still exits with 0.
  if (log && durationSec < WHOLE_SHARE * (Math.min(report.format.duration ?? 0, endSec) - startSec))
    throw new BadClip('damaged', log);
  if (frames.length < 2 || durationSec <= 0) throw new BadClip('no_picture');
  if (picture.width === 0 || picture.height === 0) throw new BadClip('damaged', log);

  const rateOf = (some: Packet[]): number => (8 * sumBy(some, ({ size }) => size)) / durationSec;
  const keyframes = frames.filter((frame) => frame.flags.includes('K'));
  return {
    trim,
    container: report.format.format_name,
    picture,
    sound,
    isSoundFirst: sound === report.streams.find(({ codec_type }) => codec_type === 'audio'),
    durationSec,
    ...shapeOf(picture),
    frameRate: Math.min(MAX_FRAME_RATE, 1 / median(gapsBetween(frames.map(timeOf)))),
    pictureBitsPerSec: rateOf(stored),
    totalBitsPerSec: rateOf(packets),
    longestKeyframeGapSec:
      maxBy(gapsBetween([first.time, ...keyframes.map(timeOf), end]), (gap) => gap) ?? 0,
    hasHiddenFrames: stored.length > frames.length,
  };
}
