import { HD_SHORT_EDGE } from '@lcs/contracts/api/uploads';
import { isHdr } from './plan';
import type { Clip, Size } from './probe';

/** ITU-R BT.2408's level for white paper, which becomes ordinary white. */
const HDR_WHITE_NITS = 203;
const HDR_PEAK_NITS = 1000;
/** Light below this share of white keeps its exact colour; highlights above it are squeezed. */
const TONE_KNEE = 0.6;

/** Filters that give a picture this size, as 8-bit 4:2:0 in BT.709. */
export function toPlainPicture({ picture }: Clip, { width, height }: Size): string[] {
  const scale = `scale=${width}:${height}:flags=area`;
  const plain = ['format=yuv420p', 'setsar=1'];
  if (isHdr(picture)) {
    const { color_transfer, color_primaries = 'bt2020', color_space = 'bt2020nc' } = picture;
    // After scaling, because tone mapping costs by the pixel.
    return [
      scale,
      // zscale refuses a picture that lacks any of these tags.
      `setparams=color_trc=${color_transfer}:color_primaries=${color_primaries}:colorspace=${color_space}`,
      `zscale=t=linear:npl=${HDR_WHITE_NITS}`,
      'format=gbrpf32le',
      'zscale=p=bt709',
      `tonemap=mobius:param=${TONE_KNEE}:desat=0:peak=${HDR_PEAK_NITS / HDR_WHITE_NITS}`,
      'zscale=t=bt709:m=bt709:r=tv',
      ...plain,
    ];
  }
  // Players take an untagged HD picture for BT.709, where ffmpeg would take it for BT.601.
  const isUntaggedHd =
    !picture.color_space && Math.min(picture.width, picture.height) >= HD_SHORT_EDGE;
  const from = isUntaggedHd ? 'bt709' : 'auto';
  return [`${scale}:in_color_matrix=${from}:out_color_matrix=bt709:out_range=tv`, ...plain];
}
