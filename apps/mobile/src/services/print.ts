import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { downloadsFolder } from './leftovers';

export type PdfSharer = (html: string, fileName: string) => Promise<void>;

/** In points. iOS takes its margins from here, and Android from the page's own styles. */
const A4 = { width: 595, height: 842, margins: { top: 45, right: 40, bottom: 45, left: 40 } };

export async function printPage(html: string): Promise<void> {
  await printAsync({ html, ...A4 }).catch((error: unknown) => {
    // This is how iOS says that the user closed the dialog.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

export const sharePdf: PdfSharer | undefined = async (html, fileName) => {
  const { uri } = await printToFileAsync({ html, ...A4 });
  // It gets a name that people can read, in the folder that a sign-out empties.
  const pdf = new File(downloadsFolder(), fileName);
  await new File(uri).move(pdf, { overwrite: true });
  await shareAsync(pdf.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
};
