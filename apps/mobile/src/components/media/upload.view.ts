import { MEGABYTE } from '@lcs/contracts/api/media';
import { standingOf, type Activity, type Outgoing, type Standing } from '../../api/upload/outbox';

export interface UploadRow {
  item: Outgoing;
  step: Activity['step'] | 'queued' | Extract<Standing, 'paused' | 'failed' | 'needsWifi'>;
  fraction: number;
}

/** Never rounds something down to nothing. */
export function megabytes(bytes: number): string {
  return (Math.ceil((10 * bytes) / MEGABYTE) / 10).toFixed(1);
}

/** A video that the server is preparing has no row: My videos shows it. */
export function uploadRows(
  items: Outgoing[],
  activity: Activity,
  link: { isCellular: boolean },
): UploadRow[] {
  const active = items.find((item) => standingOf(item, link) === 'ready');
  return items.flatMap((item): UploadRow[] => {
    const standing = standingOf(item, link);
    if (standing === 'cancelled' || standing === 'posted') return [];
    if (item === active) return [{ item, ...activity }];
    return [{ item, step: standing === 'ready' ? 'queued' : standing, fraction: 0 }];
  });
}
