import type { Mushaf } from './mushaf';

export async function readMushaf(): Promise<Mushaf | null> {
  return require('../../../assets/scripture/mushaf.json') as Mushaf | null;
}
