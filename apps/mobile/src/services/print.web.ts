import type { PdfSharer } from './print';

/** expo-print would print the app's own page, so this prints a hidden frame. */
export function printPage(html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, inert: true });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  return new Promise((resolve) => {
    frame.addEventListener('load', () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
      resolve();
    });
    document.body.append(frame);
  });
}

/** A browser's print dialog saves a PDF itself. */
export const sharePdf: PdfSharer | undefined = undefined;
