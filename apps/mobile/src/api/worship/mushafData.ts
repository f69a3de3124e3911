import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { Mushaf } from './mushaf';

/**
 * Null when the app was built without the text. The JSON is installed with the app as a file, like
 * the fonts, to keep it out of the bytecode that every start loads.
 */
export async function readMushaf(): Promise<Mushaf | null> {
  const asset = Asset.fromModule(require('../../../assets/scripture/pages.txt') as number);
  // In a release this only copies the file out of the app's package.
  const { localUri, uri } = await asset.downloadAsync();
  return JSON.parse(await new File(localUri ?? uri).text()) as Mushaf | null;
}
