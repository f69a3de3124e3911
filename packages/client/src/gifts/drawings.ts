import type { GiftDrawing } from '@lcs/contracts/api/gifts';
import { arch, castle } from './places';
import { jasmine, olive, palm } from './plants';
import { CANVAS } from './shapes';
import { camel, lantern, parcel, tea } from './things';

const LAYERS = { jasmine, olive, tea, palm, lantern, camel, arch, castle, parcel };

/** A gift's picture as an SVG document. One that this version does not know is a parcel. */
export function giftSvg(drawing: GiftDrawing): string {
  const layers = (LAYERS[drawing] ?? parcel).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS} ${CANVAS}">${layers}</svg>`;
}
