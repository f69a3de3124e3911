import { MEGABYTE } from '@lcs/contracts/api/media';
import { clearVideoCacheAsync, setVideoCacheSizeAsync } from 'expo-video';
import { savedStore } from '../../storage/savedStore';

/** About an hour of the smaller picture. The library's own bound is 1 GB. */
const MAX_BYTES = 200 * MEGABYTE;
/** Android refuses to clear it while a player exists, and the screens take a moment to leave. */
const SECOND_TRY_MS = 2000;

const useCache = savedStore('device', 'videoCache', { isOwedClearing: false });

async function clearIfOwed(): Promise<void> {
  if (!useCache.getState().isOwedClearing) return;
  await clearVideoCacheAsync();
  useCache.setState({ isOwedClearing: false });
}

/** The clips that the feed keeps on the disk, which show what the user has watched. */
export const videoCache = {
  /** Only before the first player is made. */
  async prepare(): Promise<void> {
    await setVideoCacheSizeAsync(MAX_BYTES);
    await clearIfOwed();
  },
  /** What cannot be cleared now is cleared at the next start. */
  async clear(): Promise<void> {
    useCache.setState({ isOwedClearing: true });
    await clearIfOwed().catch(() =>
      setTimeout(() => clearIfOwed().catch(() => undefined), SECOND_TRY_MS),
    );
  },
};
