/** React Native's FormData streams a file from disk when given its address in place of a Blob. */
export async function filePart(uri: string): Promise<Blob> {
  return { uri, name: 'upload', type: 'application/octet-stream' } as unknown as Blob;
}
