import type { Video } from '@lcs/contracts/api/videos';

/** The most of a picture that filling the screen may cut off. */
const MAX_CROP = 0.25;

export type Fit = 'cover' | 'contain';
export interface Size {
  width: number;
  height: number;
}

export function fitOf({ renditions: [picture] }: Pick<Video, 'renditions'>, page: Size): Fit {
  if (!picture) return 'cover';
  const ratio = picture.width / picture.height / (page.width / page.height);
  return Math.min(ratio, 1 / ratio) >= 1 - MAX_CROP ? 'cover' : 'contain';
}

/** A count as a short number and its unit: 1,250 is 1.2 thousand. It never rounds up. */
export function shortCount(count: number): { value: number; unit?: 'thousands' | 'millions' } {
  if (count < 1000) return { value: count };
  const [size, unit] = count < 1e6 ? [1e3, 'thousands' as const] : [1e6, 'millions' as const];
  const tenths = Math.floor((count * 10) / size);
  return { value: tenths < 100 ? tenths / 10 : Math.floor(tenths / 10), unit };
}

export interface Place {
  id: string | undefined;
  index: number;
  /** The video that went while it was being watched, until the viewer moves on. */
  goneId?: string;
}

/**
 * Follows the watched video when others are dropped. If it goes itself, the next takes its place,
 * and gives that place up if it comes back.
 */
export function placeIn(videos: { id: string }[], place: Place): Place {
  const back = videos.findIndex(({ id }) => id === place.goneId);
  if (back >= 0) return { id: place.goneId, index: back };
  const found = videos.findIndex(({ id }) => id === place.id);
  if (found >= 0) return { ...place, index: found };
  const index = Math.max(0, Math.min(place.index, videos.length - 1));
  return { id: videos[index]?.id, index, goneId: place.id };
}

export function inRowsOf<Item extends { id: string }>(
  size: number,
  items: Item[],
): { id: string; items: Item[] }[] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, row) => ({
    id: String(row),
    items: items.slice(row * size, (row + 1) * size),
  }));
}
