import { constants } from 'node:fs';
import { access } from 'node:fs/promises';
import { delimiter, join } from 'node:path';

/** Where Node looks for a program when there is no PATH. */
const DEFAULT_PATH = '/usr/bin:/bin';

function findProgram(name: string): Promise<void> {
  const file = process.platform === 'win32' ? `${name}.exe` : name;
  const folders = (process.env.PATH ?? DEFAULT_PATH).split(delimiter);
  return Promise.any(folders.map((folder) => access(join(folder, file), constants.X_OK)));
}

/** Without this, the server would start and then leave every video "processing". */
export async function requireFfmpeg(): Promise<void> {
  for (const name of ['ffmpeg', 'ffprobe']) {
    await findProgram(name).catch(() => {
      throw new Error(
        `${name} is not on the PATH, and videos need it. Install the ffmpeg package ` +
          '(apt-get install ffmpeg, or brew install ffmpeg), then run this again.',
      );
    });
  }
}
