import { Refusal } from '@lcs/contracts/refusal';
import type { Point } from '@lcs/contracts/rules/geography';
import * as Location from 'expo-location';

const RECENT_MS = 120_000;
// In a browser the library would otherwise accept a position of any age.
const FRESH = { accuracy: Location.Accuracy.High, maximumAge: 5000 };

export function toPoint({ coords }: Location.LocationObject): Point {
  return { lat: coords.latitude, lng: coords.longitude };
}

/** A point, and how many metres from it the phone may really be. */
export type Fix = Point & { accuracyM?: number };

function toFix(position: Location.LocationObject): Fix {
  const accuracy = position.coords.accuracy ?? 0;
  return { ...toPoint(position), ...(accuracy > 0 && { accuracyM: Math.ceil(accuracy) }) };
}

/** Asks for the permission if it has not been given. `onRecent` gets a known position at once. */
export async function currentPosition(onRecent?: (fix: Fix) => void): Promise<Fix> {
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) throw new Error('Denied');
    const recent = onRecent && (await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS }));
    if (recent) onRecent(toFix(recent));
    return toFix(await Location.getCurrentPositionAsync(FRESH));
  } catch {
    throw new Refusal('location_denied');
  }
}

/** Never asks, so it can run on a timer. */
export async function positionIfAllowed(): Promise<Point | undefined> {
  const quiet = { ...FRESH, mayShowUserSettingsDialog: false };
  return Location.getForegroundPermissionsAsync()
    .then(({ granted }) =>
      granted ? Location.getCurrentPositionAsync(quiet).then(toPoint) : undefined,
    )
    .catch(() => undefined);
}
