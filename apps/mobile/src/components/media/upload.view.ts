import { MEGABYTE } from '@lcs/contracts/api/media';
import { isWaiting, type Activity, type Outgoing } from '../../api/upload/outbox';

export interface UploadRow {
  item: Outgoing;
  step: Activity['step'] | 'queued' | 'failed';
  fraction: number;
}

/** Never rounds something down to nothing. */
export function megabytes(bytes: number): string {
  return (Math.ceil((10 * bytes) / MEGABYTE) / 10).toFixed(1);
}

export function uploadRows(items: Outgoing[], activity: Activity): UploadRow[] {
  const active = items.find(isWaiting);
  return items
    .filter((item) => !item.isCancelled)
    .map((item) =>
      item === active
        ? { item, ...activity }
        : { item, step: item.failure ? 'failed' : 'queued', fraction: 0 },
    );
}
