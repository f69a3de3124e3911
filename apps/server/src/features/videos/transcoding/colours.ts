import { HD_SHORT_EDGE } from '@lcs/contracts/api/uploads';
import { ffmpegMajorVersion } from './abilities';
import { flags } from './ffmpeg';
import type { Clip, Size, Stream } from './probe';

/** ITU-R BT.2408's level for white paper, which becomes ordinary white. */
const HDR_WHITE_NITS = 203;
const HDR_PEAK_NITS = 1000;
/** Light below this share of white keeps its exact colour; highlights above it are squeezed. */
const TONE_KNEE = 0.6;
/** Some Android cameras write values that the standard reserves. */
const FALSE_TAG = 'reserved';
/** H.273's number for a tag that says nothing. */
const UNSPECIFIED = 2;
/** From this version, ffmpeg refuses a reserved tag before any filter can replace it. */
const STRICT_VERSION = 7;

export function isHdr({ color_transfer }: Stream): boolean {
  return color_transfer === 'arib-std-b67' || color_transfer === 'smpte2084';
}

export function hasFalseTags({ color_space, color_transfer, color_primaries }: Stream): boolean {
  return [color_space, color_transfer, color_primaries].includes(FALSE_TAG);
}

function trueTag(tag: string | undefined): string | undefined {
  return tag === FALSE_TAG ? undefined : tag;
}

/** Input options that blank the false tags before the picture is decoded. */
export async function tagRepairFlags(picture: Stream): Promise<string[]> {
  const { codec_name = '', color_space, color_transfer, color_primaries } = picture;
  if (!hasFalseTags(picture) || !['h264', 'hevc'].includes(codec_name)) return [];
  if ((await ffmpegMajorVersion()) < STRICT_VERSION) return [];
  const blanks = Object.entries({
    matrix_coefficients: color_space,
    transfer_characteristics: color_transfer,
    colour_primaries: color_primaries,
  }).flatMap(([name, tag]) => (tag === FALSE_TAG ? [`${name}=${UNSPECIFIED}`] : []));
  return flags({ 'bsf:v': `${codec_name}_metadata=${blanks.join(':')}` });
}

/** Players take an untagged HD picture for BT.709, where ffmpeg would take it for BT.601. */
function matrixOf({ color_space, color_primaries, width, height }: Stream): string {
  if (trueTag(color_space)) return 'auto';
  if (color_primaries === 'bt2020') return 'bt2020';
  return color_primaries === 'bt709' || Math.min(width, height) >= HD_SHORT_EDGE
    ? 'bt709'
    : 'bt601';
}

/** Filters that give a picture this size, as 8-bit 4:2:0 in BT.709. */
export function toPlainPicture({ picture }: Clip, { width, height }: Size): string[] {
  const scale = `scale=${width}:${height}:flags=area`;
  const plain = ['format=yuv420p', 'setsar=1'];
  if (!isHdr(picture))
    return [
      `${scale}:in_color_matrix=${matrixOf(picture)}:out_color_matrix=bt709:out_range=tv`,
      ...plain,
    ];
  const primaries = trueTag(picture.color_primaries) ?? 'bt2020';
  const matrix = trueTag(picture.color_space) ?? 'bt2020nc';
  return [
    // zscale refuses a picture that lacks any of these tags.
    `setparams=color_trc=${picture.color_transfer}:color_primaries=${primaries}:colorspace=${matrix}`,
    // Before tone mapping, which costs by the pixel.
    scale,
    `zscale=t=linear:npl=${HDR_WHITE_NITS}`,
    'format=gbrpf32le',
    'zscale=p=bt709',
    `tonemap=mobius:param=${TONE_KNEE}:desat=0:peak=${HDR_PEAK_NITS / HDR_WHITE_NITS}`,
    'zscale=t=bt709:m=bt709:r=tv',
    ...plain,
  ];
}
