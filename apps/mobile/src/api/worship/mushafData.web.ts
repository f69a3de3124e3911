import type { Mushaf } from '../../screens/quran/mushaf.model';

export async function readMushaf(): Promise<Mushaf | null> {
  return require('../../../assets/scripture/mushaf.json') as Mushaf | null;
}
