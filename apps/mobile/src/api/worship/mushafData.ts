import type { Mushaf } from '../../screens/quran/mushaf.model';

/** Null when the app was built without the text. A module of its own, so that it loads on demand. */
export const mushaf = require('../../../assets/scripture/mushaf.json') as Mushaf | null;
