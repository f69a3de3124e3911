import { tmpdir } from 'node:os';
import { expect, it, vi } from 'vitest';
import { requireFfmpeg } from './programs';

it('finds ffmpeg, and names it when it is missing', async () => {
  await requireFfmpeg();
  vi.stubEnv('PATH', tmpdir());
  await expect(requireFfmpeg()).rejects.toThrow('Install the ffmpeg package');
});
