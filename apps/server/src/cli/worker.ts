import { assertFfmpegIsWhole } from '../features/videos/transcoding/abilities';
import { storingConfig } from '../platform/config';
import { createServer } from '../server';
import { stopOnSignal } from './shutdown';

/** Runs the heavy tasks and nothing else. It takes no requests, so it needs no TLS and no carrier. */
export async function work(): Promise<void> {
  const config = { ...storingConfig(process.env), role: 'worker' as const };
  await assertFfmpegIsWhole();
  const server = await createServer(config);
  stopOnSignal(server.close);
  console.log('Ready for videos, photos and exports');
}
