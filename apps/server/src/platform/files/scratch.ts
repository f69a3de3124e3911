import { mkdir, mkdtemp, readdir, rm, stat, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { unlessMissing } from './store';

export const SCRATCH_SWEEP_SEC = 60;
/** A living process touches its folders at every sweep, so one this still has lost its owner. */
export const ABANDONED_SCRATCH_MS = 10 * MINUTE_MS;

/** Private folders on this machine's own disk, for files that are being received or made. */
export class Scratch {
  private readonly inUse = new Set<string>();

  constructor(private readonly root: string) {}

  /** The folder and all in it are removed when `work` ends. */
  async use<Result>(work: (folder: string) => Promise<Result>): Promise<Result> {
    await mkdir(this.root, { recursive: true, mode: 0o700 });
    const folder = await mkdtemp(join(this.root, 'work-'));
    this.inUse.add(folder);
    try {
      return await work(folder);
    } finally {
      this.inUse.delete(folder);
      await rm(folder, { recursive: true, force: true });
    }
  }

  /** Removes what killed processes left behind. */
  async sweep(): Promise<void> {
    const now = new Date();
    for (const name of (await readdir(this.root).catch(unlessMissing)) ?? []) {
      const folder = join(this.root, name);
      if (this.inUse.has(folder)) await utimes(folder, now, now).catch(unlessMissing);
      const found = await stat(folder).catch(unlessMissing);
      if (found && now.getTime() - found.mtimeMs > ABANDONED_SCRATCH_MS)
        await rm(folder, { recursive: true, force: true });
    }
  }
}
