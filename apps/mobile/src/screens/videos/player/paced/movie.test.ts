/** @jest-environment node */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Movie } from './movie';

const folder = mkdtempSync(join(tmpdir(), 'lcs-movie-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** Ten seconds with a keyframe every two, opened from pieces of an awkward size. */
async function open(soundSec = 10) {
  const path = join(folder, `${soundSec}.mp4`);
  const inputs = `-f lavfi -i testsrc2=s=64x64:r=10:d=10 -f lavfi -i sine=d=${soundSec}`;
  execFileSync('ffmpeg', [
    ...`-v error -y ${inputs} -g 20 -pix_fmt yuv420p -movflags +faststart`.split(' '),
    path,
  ]);
  const file = new Uint8Array(readFileSync(path));
  let at = 0;
  const movie = await Movie.open({ read: async () => ({ value: file.slice(at, (at += 777)) }) });
  const fetchUpTo = (seconds) => {
    const range = movie.rangeUpTo(seconds);
    return range && movie.take(file.slice(range.start, range.end + 1));
  };
  return { movie, fetchUpTo };
}

test('no byte is asked for twice, unless the viewer goes back to what is not held', async () => {
  const { movie, fetchUpTo } = await open();
  expect(fetchUpTo(3).size).toBe(2);
  movie.jumpTo(0, false);
  expect([movie.reachedSec, fetchUpTo(3)]).toEqual([expect.closeTo(3, 0), undefined]);
  movie.jumpTo(9, false);
  expect(movie.reachedSec).toBeCloseTo(8, 0);
  fetchUpTo(11);
  expect([movie.isAtEnd, fetchUpTo(20)]).toEqual([true, undefined]);
  movie.jumpTo(5, true);
  expect(movie.reachedSec).toBeCloseTo(4, 0);
});

test('a clip whose sound ends early is known to have a gap', async () => {
  expect([(await open()).movie.hasGap, (await open(4)).movie.hasGap]).toEqual([false, true]);
});
