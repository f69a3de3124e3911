import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import { Refusal } from '@lcs/contracts/refusal';

const TIME_LIMIT_MS = 45 * SECOND_MS;

interface Pixels {
  width: number;
  height: number;
  /** Red, green, blue and alpha. */
  data: Uint8ClampedArray;
}

// As text, because the `lcs` command is one file. It answers null to too many pixels.
const DECODER = /* js */ `(async () => {
  const { parentPort, workerData: { library, path, maxPixels } } = await import('node:worker_threads');
  const { createRequire } = await import('node:module');
  const { readFile } = await import('node:fs/promises');
  const [image] = await createRequire(library)(library).all({ buffer: await readFile(path) });
  const pixels = image.width * image.height <= maxPixels ? await image.decode() : null;
  parentPort.postMessage(pixels, pixels ? [pixels.data.buffer] : []);
})()`;

/** The decoder is WebAssembly that blocks its thread and never frees memory, so it gets its own. */
export async function decodeHeic(path: string, maxPixels: number): Promise<Pixels> {
  const library = createRequire(import.meta.url).resolve('heic-decode');
  const worker = new Worker(DECODER, {
    eval: true,
    execArgv: [],
    workerData: { library, path, maxPixels },
    // It prints its complaints, which would break the log's lines.
    stdout: true,
    stderr: true,
  });
  const signal = AbortSignal.timeout(TIME_LIMIT_MS);
  try {
    const [pixels] = (await once(worker, 'message', { signal })) as [Pixels | null];
    if (!pixels) throw new Refusal('too_large');
    return pixels;
  } catch (error) {
    throw signal.aborted ? new Refusal('too_large') : error;
  } finally {
    await worker.terminate();
  }
}
