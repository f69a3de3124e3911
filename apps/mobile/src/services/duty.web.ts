import type { followOnDuty as onPhones } from './duty';

/** A browser gives no position to a page that is out of sight. */
export const followOnDuty: typeof onPhones = () => () => undefined;
