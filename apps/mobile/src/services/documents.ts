import { getDocumentAsync } from 'expo-document-picker';

/** The local address and name of a chosen PDF; nothing if the user backed out. */
export async function pickPdf(): Promise<{ uri: string; name: string } | undefined> {
  return (await getDocumentAsync({ type: 'application/pdf', base64: false })).assets?.[0];
}
