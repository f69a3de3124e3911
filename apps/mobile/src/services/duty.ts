import { i18n } from '@lcs/client/language';
import type { Point } from '@lcs/contracts/rules/geography';
import * as Location from 'expo-location';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';
import { AppState } from 'react-native';
import { toPoint } from './location';

const TASK = 'duty-location';

interface Follower {
  /** Android's pace. iOS gives a position about every second. */
  everyMs: number;
  onPosition: (position: Point) => Promise<unknown>;
}

let follower: Follower | undefined;
let lastChange = Promise.resolve();

async function applyWish(): Promise<void> {
  if (!follower) {
    if (await isTaskRegisteredAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
    return;
  }
  await Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.High,
    timeInterval: follower.everyMs,
    // A parked driver must go on reporting, or would count as offline.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18n.t('device.duty.title'),
      notificationBody: i18n.t('device.duty.body'),
      killServiceOnDestroy: true,
    },
  });
}

/** Starting fails with no permission, and on Android behind another app. Coming back tries again. */
function update(): Promise<void> {
  lastChange = lastChange.then(applyWish).catch(() => undefined);
  return lastChange;
}

defineTask<{ locations: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
  // The system remembers the task after the app has been closed, when nobody is on duty.
  if (!follower) return update();
  const latest = data?.locations.at(-1);
  if (latest) await follower.onPosition(toPoint(latest));
});

/** Gives positions even behind another app, under the system's own sign, until it is stopped. */
export function followOnDuty(next: Follower): () => void {
  follower = next;
  void update();
  const watching = AppState.addEventListener('change', (state) => {
    if (state === 'active') void update();
  });
  return () => {
    watching.remove();
    follower = undefined;
    void update();
  };
}
