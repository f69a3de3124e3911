import { absoluteUrl } from '@lcs/client/connection';
import type { SourceRequest } from '../sourceRequest';
import { Movie } from './movie';

const TICK_MS = 80;
const RETRY_MS = 1000;
/** More is fetched once this share of the wanted lead is left. */
const REFILL_AT = 0.75;
/** One request never holds up a jump for long. */
const MAX_FILL_SEC = 4;
/** With less than this in hand, a request that fails is the clip's failure. */
const DRY_SEC = 0.3;

type Reader = ReadableStreamDefaultReader<Uint8Array>;

function delay(ms: number): Promise<unknown> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

function once(target: EventTarget, event: string): Promise<unknown> {
  return new Promise((resolve) => target.addEventListener(event, resolve, { once: true }));
}

function append(
  buffer: SourceBuffer | undefined,
  bytes: ArrayBuffer,
): Promise<unknown> | undefined {
  buffer?.appendBuffer(bytes);
  return buffer && once(buffer, 'updateend');
}

async function feed(
  source: MediaSource,
  movie: Movie,
  head: Reader,
  { rendition, player, signal }: SourceRequest,
): Promise<void> {
  await once(source, 'sourceopen');
  source.duration = movie.durationSec;
  const buffers = new Map(
    movie.tracks.map(({ id, mimeType }) => [id, source.addSourceBuffer(mimeType)]),
  );
  await Promise.all(movie.tracks.map(({ id, start }) => append(buffers.get(id), start)));
  let hasEnd = false;
  let lastSec = 0;

  async function pour(reader: Reader): Promise<void> {
    for (
      let bytes: Uint8Array | undefined = new Uint8Array();
      bytes;
      bytes = (await reader.read()).value
    )
      await Promise.all(
        [...movie.take(bytes)].map(([id, fragment]) => append(buffers.get(id), fragment)),
      );
    hasEnd ||= movie.isAtEnd;
    // Without this the clip would wait at its end, and never loop.
    if (hasEnd && source.readyState === 'open') source.endOfStream();
  }

  async function fill(): Promise<void> {
    const { currentTime, bufferedPosition, bufferOptions } = player;
    const aheadSec = bufferOptions.preferredForwardBufferDuration ?? 0;
    const heldToSec = Math.max(currentTime, bufferedPosition);
    movie.jumpTo(heldToSec, currentTime < lastSec);
    lastSec = currentTime;
    const fromSec = Math.max(heldToSec, movie.reachedSec);
    if (fromSec - currentTime > aheadSec * REFILL_AT) return;
    const range = movie.rangeUpTo(Math.min(currentTime + aheadSec, fromSec + MAX_FILL_SEC));
    if (!range) return;
    const response = await fetch(absoluteUrl(rendition.url), {
      headers: { range: `bytes=${range.start}-${range.end}` },
      signal,
    });
    if (response.status !== 206 || !response.body) throw new Error('The file is not served');
    await pour(response.body.getReader());
  }

  await pour(head);
  while (!signal.aborted) {
    await fill().catch((error: unknown) => {
      if (player.bufferedPosition - player.currentTime < DRY_SEC) throw error;
      return delay(RETRY_MS);
    });
    await delay(TICK_MS);
  }
}

/** An address for a `video` element, which then holds only as much as the player asks to have ahead. */
export async function openStream(head: Response, request: SourceRequest): Promise<string> {
  if (!head.ok || !head.body) throw new Error('The clip has no head');
  const reader = head.body.pipeThrough(new DecompressionStream('gzip')).getReader();
  const movie = await Movie.open(reader);
  if (movie.hasGap || !movie.tracks.every(({ mimeType }) => MediaSource.isTypeSupported(mimeType)))
    throw new Error('This browser cannot pace the clip');

  const { signal, onFailed } = request;
  const source = new MediaSource();
  const url = URL.createObjectURL(source);
  signal.addEventListener('abort', () => URL.revokeObjectURL(url));
  feed(source, movie, reader, request).catch(() => signal.aborted || onFailed());
  return url;
}
