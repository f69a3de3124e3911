import { keptPhotos } from './store';

const mockFiles = new Set();
jest.mock('expo-file-system', () => {
  class File {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').pop();
    }
    get exists() {
      return [...mockFiles].some((uri) => uri.startsWith(this.uri));
    }
    create() {}
    list = () =>
      [...mockFiles].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
    delete = () => mockFiles.delete(this.uri);
    move = async ({ uri }) => void (this.delete() && mockFiles.add(uri));
  }
  return { File, Directory: File, Paths: { document: 'file:///documents' } };
});

it('moves photos out of the cache, and still finds one that an older app queued by its address', async () => {
  for (const name of ['a', 'b', 'old']) mockFiles.add(`file:///cache/${name}.jpg`);
  const wanted = await keptPhotos.keep('file:///cache/a.jpg');
  const dropped = await keptPhotos.keep('file:///cache/b.jpg');
  await keptPhotos.keepOnly((name) => name === wanted);

  const photos = [wanted, dropped, 'file:///cache/old.jpg', 'file:///cache/a.jpg'];
  expect(await Promise.all(photos.map((photo) => keptPhotos.locate(photo)))).toEqual([
    `file:///documents/kept-photos/${wanted}`,
    undefined,
    'file:///cache/old.jpg',
    undefined,
  ]);
});
