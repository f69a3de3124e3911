import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { videoRoutes } from '@lcs/contracts/api/videos';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { FRAMES_FILE, mediaFolder, POSTER_FILE, SOURCE_FILE } from '../../../core/media/files';
import { renderClip } from '../../../demo/clips';
import { samplePhoto } from '../../../testing/photo';
import { outcome, sharedWorld } from '../../../testing/world';

const world = sharedWorld();

const H264 = '-c:v libx264 -preset ultrafast -pix_fmt yuv420p';
const TONE = '-f lavfi -i sine=d=1';
const picture = (size = '64x64', more = 'r=5:d=1') => `-f lavfi -i testsrc2=s=${size}:${more}`;
/** Red on the left and blue on the right. */
const halves = (width, height, rate = 4) =>
  `-f lavfi -i color=0xc03030:s=${width}x${height}:r=${rate}:d=1,drawbox=x=iw/2:c=0x3050b0:t=fill`;
const RED = [0xc0, 0x30, 0x30];
const BLUE = [0x30, 0x50, 0xb0];

/** Without the side files that the feed adds. */
const madeIn = (folder) => readdirSync(folder).filter((name) => !name.endsWith('.head'));

async function output(program, args) {
  const options = { encoding: 'buffer', maxBuffer: 1e8 } as const;
  return (await promisify(execFile)(program, `-v error ${args}`.split(' '), options)).stdout;
}

/** Posts the file, and waits until nothing is left to do for it. */
async function post(bytes, cut = {}) {
  const author = await world.citizen();
  const { db, config } = world.context;
  const { id: mediaId } = await author.upload('video', await bytes);
  const { id } = await author.call(videoRoutes.create, { body: { mediaId, caption: '', ...cut } });
  const folder = join(config.dataDir, mediaFolder(mediaId));
  const pending = db.selectFrom('transcodings').selectAll().where('videoId', '=', id);
  await vi.waitFor(async () => {
    expect(await pending.execute()).toEqual([]);
    expect(existsSync(join(folder, SOURCE_FILE))).toBe(false);
  }, 50_000);
  const video = await author.call(videoRoutes.one, { params: { id } });
  const files = video.renditions.map(({ url }) => join(folder, basename(url)));
  const sizes = video.renditions.map(({ width, height }) => `${width}x${height}`);
  return { ...video, author, folder, files, sizes };
}

async function onDisk(bytes) {
  const path = join(world.context.config.dataDir, `${randomUUID()}.mp4`);
  await writeFile(path, await bytes);
  return path;
}

/** A second pass, since ffmpeg writes some tags only when it copies. */
async function retag(bytes, args) {
  return renderClip(`-i ${await onDisk(bytes)} -c copy ${args}`);
}

async function streamsOf(file) {
  return JSON.parse(String(await output('ffprobe', `-of json -show_streams ${file}`))).streams;
}

/** Expects these colours at the top left and bottom right of a file's first frame. */
async function expectCorners(file, expected) {
  const args = `-i ${file} -vf format=rgb24,scale=4:4:flags=neighbor -frames:v 1 -f rawvideo -`;
  const pixels = await output('ffmpeg', args);
  const seen = [...pixels.subarray(0, 3), ...pixels.subarray(-3)];
  const errors = expected.flat().map((value, i) => Math.abs(value - (seen[i] ?? NaN)));
  expect(Math.max(...errors), `${basename(file)} shows ${seen}`).toBeLessThanOrEqual(8);
}

describe.concurrent('a clip goes live', () => {
  it('as it is when it conforms, with 360p, stills and nothing else kept', async () => {
    const clip = await renderClip(`${picture('720x1280', 'r=2:d=1')} ${TONE} ${H264}`);
    const { status, sizes, files, folder, placeholder, durationSec } = await post(clip);
    expect([status, sizes, durationSec]).toEqual(['live', ['360x640', '720x1280'], 1]);
    const [low, high] = files.map((file) => readFileSync(file));
    const someOfItsFrames = clip.subarray(clip.length / 4, clip.length / 4 + 16);
    expect(high?.includes(someOfItsFrames)).toBe(true);
    for (const file of [low, high])
      expect(file?.indexOf('moov')).toBeLessThan(file?.indexOf('mdat') ?? 0);
    expect(placeholder).toMatch(/^data:image\/webp;base64,.{20,400}$/);
    expect(await sharp(join(folder, FRAMES_FILE)).metadata()).toMatchObject({ width: 8 * 180 });
    expect(madeIn(folder)).toEqual([FRAMES_FILE, 'high.mp4', 'low.mp4', POSTER_FILE]);
  });

  it('upright, poster too, from 1920×1080 with a 90° flag', async () => {
    const clip = retag(
      renderClip(`${halves(1920, 1080, 2)} ${H264} -colorspace smpte170m`),
      '-metadata:s:v rotate=90',
    );
    const { sizes, files, folder } = await post(clip);
    expect(sizes).toEqual(['360x640', '720x1280']);
    expect(await sharp(join(folder, POSTER_FILE)).metadata()).toMatchObject({ height: 960 });
    // The flag turns it anticlockwise, so the blue right half ends on top.
    for (const file of [...files, join(folder, POSTER_FILE)])
      await expectCorners(file, [BLUE, RED]);
    const [stream] = await streamsOf(files[0]);
    expect([stream.height, stream.side_data_list]).toEqual([640, undefined]);
  });

  it.each(['arib-std-b67', 'smpte2084'])(
    'in true BT.709 colours from HEVC in %s',
    async (curve) => {
      const toHdr = `format=gbrpf32le,zscale=tin=bt709:pin=bt709:min=gbr:t=${curve}:p=bt2020:m=bt2020nc:r=tv:npl=203`;
      const { files, folder } = await post(
        renderClip(`${halves(64, 64, 2)} -vf ${toHdr},format=yuv420p10le -c:v libx265
        -preset ultrafast -x265-params log-level=none -color_trc ${curve} -color_primaries bt2020 -colorspace bt2020nc`),
      );
      expect(await streamsOf(files[0])).toMatchObject([
        { codec_name: 'h264', pix_fmt: 'yuv420p', color_transfer: 'bt709', color_space: 'bt709' },
      ]);
      for (const file of [files[0], join(folder, POSTER_FILE)])
        await expectCorners(file, [RED, BLUE]);
    },
  );

  it('from HLG that names neither its primaries nor its matrix', async () => {
    const clip = renderClip(`${picture()} ${H264} -color_trc arib-std-b67`);
    expect((await post(clip)).status).toBe('live');
  });

  it('in the same colours from full-range BT.601', async () => {
    const { files } = await post(renderClip(`${halves(64, 64)} -c:v mjpeg -q:v 2`, 'clip.avi'));
    await expectCorners(files[0], [RED, BLUE]);
  });

  it('in the same shape from 321×241', async () => {
    const odd = renderClip(`${picture()} -vf scale=321:241,setsar=1 -pix_fmt yuv444p`);
    expect((await post(odd)).sizes).toEqual(['320x240']);
  });

  it('with no sound track, in the same shape from stretched pixels', async () => {
    const { status, sizes, files } = await post(renderClip(`${picture()} -vf setsar=2 ${H264}`));
    expect([status, sizes, (await streamsOf(files[0])).length]).toEqual(['live', ['128x64'], 1]);
  });

  it('at 30 frames a second with plain sound, from slow motion with 5.1', async () => {
    const clip = renderClip(`${picture('64x64', 'r=240:d=1')} ${TONE} ${H264} -ac 6`, 'clip.mov');
    expect(await streamsOf((await post(clip)).files[0])).toMatchObject([
      { avg_frame_rate: '30/1' },
      { codec_name: 'aac', channels: 1 },
    ]);
  });

  it('with its sound from a 5 s WebM that stores no duration', async () => {
    const clip = renderClip(
      `${picture('64x64', 'r=5:d=5')} -f lavfi -i sine=d=5 -c:v vp8 -live 1`,
      'clip.webm',
    );
    const { status, durationSec, files } = await post(clip);
    expect([status, durationSec]).toEqual(['live', 5]);
    const samples = await output('ffmpeg', `-i ${files[0]} -vn -f s8 -ar 2000 -`);
    expect(Math.max(...new Int8Array(samples))).toBeGreaterThan(10);
  });

  it('at exactly 181 seconds', async () => {
    const clip = renderClip(
      `${picture('32x32', 'r=1:d=181')} -f lavfi -i anullsrc=r=8000:d=181 ${H264} -g 5`,
    );
    expect(await post(clip)).toMatchObject({ status: 'live', durationSec: 181 });
  });

  it('without the part that an editor trimmed off', async () => {
    const redThenBlue = `-f lavfi -i color=0xc03030:s=64x64:r=5:d=2,drawbox=c=0x3050b0:t=fill:enable=gte(t\\,1)`;
    const trimmed = retag(renderClip(`${redThenBlue} ${H264}`), '-output_ts_offset -1');
    const { files } = await post(trimmed);
    await expectCorners(files[0], [BLUE, BLUE]);
    expect(await streamsOf(files[0])).toMatchObject([{ nb_frames: '5' }]);
  });

  it('with a poster from after a black lead-in', async () => {
    const { folder } = await post(
      renderClip(`${halves(64, 64)} -vf drawbox=c=black:t=fill:enable=eq(n\\,0) ${H264}`),
    );
    await expectCorners(join(folder, POSTER_FILE), [RED, BLUE]);
  });

  it.each(['yuv420p', 'yuv444p'])('with no location in any file, from %s', async (format) => {
    const tags = `-metadata location=+32.8872+013.1913/ -metadata:s:v handler_name=32.8872
      -movflags use_metadata_tags -bsf:v h264_metadata=sei_user_data=${'0'.repeat(32)}+32.8872`;
    const clip = await renderClip(`${picture()} ${TONE} ${H264} -pix_fmt ${format} ${tags}`);
    expect(clip.includes('32.8872')).toBe(true);
    const { folder } = await post(clip);
    expect(madeIn(folder)).toHaveLength(3);
    for (const name of madeIn(folder))
      expect(readFileSync(join(folder, name), 'latin1')).not.toMatch(/32\.8872|location|loci|©xyz/);
  });
});

describe.concurrent('false colour tags', () => {
  const tagged = (clip, tags) => retag(clip, `-bsf:v h264_metadata=${tags} -movflags -write_colr`);

  it('leave HLG in BT.2020 with a reserved matrix in true colours', async () => {
    const toHlg = `format=gbrpf32le,zscale=tin=bt709:pin=bt709:min=gbr:t=arib-std-b67:p=bt2020:m=bt2020nc:r=tv:npl=203,format=yuv420p10le`;
    const clip = renderClip(`${halves(64, 64, 2)} -vf ${toHlg} -c:v libx264 -preset ultrafast`);
    const bytes = await tagged(
      clip,
      'colour_primaries=9:transfer_characteristics=18:matrix_coefficients=3',
    );
    expect(await streamsOf(await onDisk(bytes))).toMatchObject([{ color_space: 'reserved' }]);
    const { files, folder } = await post(bytes);
    for (const file of [files[0], join(folder, POSTER_FILE)])
      await expectCorners(file, [RED, BLUE]);
  });

  it('leave smpte170m with reserved primaries in true colours', async () => {
    const bytes = await tagged(
      renderClip(`${halves(64, 64)} ${H264}`),
      'colour_primaries=0:transfer_characteristics=0:matrix_coefficients=6',
    );
    expect(await streamsOf(await onDisk(bytes))).toMatchObject([{ color_primaries: 'reserved' }]);
    const { files } = await post(bytes);
    expect(await streamsOf(files[0])).toMatchObject([{ color_primaries: 'bt709' }]);
    await expectCorners(files[0], [RED, BLUE]);
  });
});

describe.concurrent('the sound', () => {
  const withSound = (left, right = left, size = '400x400') =>
    renderClip(
      `${picture(size, 'r=2:d=2')} -f lavfi -i aevalsrc=${left}*sin(6283*t)|${right}*sin(6283*t):d=2 ${H264}`,
    );
  async function lufsOf(file, mix = 'anull') {
    const readings = await output(
      'ffmpeg',
      `-i ${file} -vn -af ${mix},ebur128=metadata=1,ametadata=print:key=lavfi.r128.I:file=- -f null -`,
    );
    return Number(String(readings).trim().split('=').at(-1));
  }

  it.each([
    [-32, -16],
    [-5, -16],
    [-50, -30],
  ])('goes from %d LUFS to %d in every rendition', async (from, to) => {
    const { files } = await post(withSound(10 ** (from / 20)));
    expect(files).toHaveLength(2);
    // The same rise leaves one channel 3 LU below two.
    for (const file of files)
      expect(Math.abs((await lufsOf(file)) - to)).toBeLessThan(to === -16 ? 1 : 3.5);
  });

  it("stays audible on a phone's one speaker when a channel is inverted", async () => {
    const { files } = await post(withSound(0.158, -0.158));
    expect(files).toHaveLength(2);
    for (const file of files)
      expect(await lufsOf(file, 'aformat=channel_layouts=mono')).toBeGreaterThan(-20);
  });
});

describe.concurrent('an author', () => {
  /** Red, but blue from `from` to `to`. */
  const blueBetween = (from, to, seconds, sound = '') =>
    renderClip(
      `-f lavfi -i color=0xc03030:s=32x32:r=2:d=${seconds},drawbox=c=0x3050b0:t=fill:enable=gte(t\\,${from})*lt(t\\,${to}) ${sound} ${H264} -g 40`,
    );
  const trim = (start, end) => ({ startMs: start * 1000, endMs: end * 1000 });
  const posterOf = ({ folder }, { posterUrl }) => join(folder, basename(posterUrl));

  it('trims a clip of 3:10, and nothing else of it is served', async () => {
    const video = await post(blueBetween(7, 187, 190), { trim: trim(7, 187) });
    expect(video).toMatchObject({ status: 'live', durationSec: 180 });
    const pixels = await output(
      'ffmpeg',
      `-i ${video.files[0]} -vf scale=2:2,format=rgb24 -f rawvideo -`,
    );
    expect(pixels.length).toBe(360 * 12);
    expect(Math.max(...pixels.filter((_, at) => at % 3 === 0))).toBeLessThan(0x40);
    await expectCorners(posterOf(video, video), [BLUE, BLUE]);
  });

  it('is told when a trim is too short, too long or past the end', async () => {
    const { failure, author } = await post(blueBetween(0, 1, 2), { trim: trim(5, 8) });
    const causeOf = async (trim) =>
      (
        await outcome(
          author.call(videoRoutes.create, { body: { mediaId: randomUUID(), caption: '', trim } }),
        )
      ).cause;
    expect([failure, await causeOf(trim(3, 3.5)), await causeOf(trim(0, 182))]).toEqual([
      'empty_trim',
      'trim_too_short',
      'video_too_long',
    ]);
  });

  it('chooses the cover within the trimmed part, and changes it afterwards', async () => {
    const video = await post(blueBetween(3, 4, 6, '-f lavfi -i sine=d=6'), {
      trim: trim(2, 9),
      coverMs: 1000,
    });
    expect(video).toMatchObject({ durationSec: 4, coverMs: 1000 });
    await expectCorners(posterOf(video, video), [BLUE, BLUE]);
    const params = { id: video.id };
    const read = () => video.author.call(videoRoutes.one, { params });
    await video.author.call(videoRoutes.update, { params, body: { coverMs: 60_000 } });
    await vi.waitFor(
      async () => expect((await read()).posterUrl).not.toBe(video.posterUrl),
      50_000,
    );
    const changed = await read();
    await expectCorners(posterOf(video, changed), [RED, RED]);
    expect(changed.placeholder).not.toBe(video.placeholder);
    expect((await fetch(world.origin + changed.posterUrl)).status).toBe(200);
  });
});

describe.concurrent('a file fails with a reason', () => {
  const firstHalf = async (args, name?) => {
    const whole = await renderClip(`${picture('160x120', 'r=10:d=3')} ${args}`, name);
    return whole.subarray(0, whole.length / 2);
  };
  const playlistOfAnotherFile = async () => {
    const file = await onDisk(renderClip(`${picture()} ${H264}`));
    return Buffer.from(`#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${file}\n#EXT-X-ENDLIST\n`);
  };

  it.each([
    [
      'a 185 s WebM that stores no duration',
      'too_long',
      () => renderClip(`${picture('32x32', 'r=1:d=185')} -c:v vp8 -live 1`, 'clip.webm'),
    ],
    ['half of a fast-start MP4', 'damaged', () => firstHalf(`${H264} -movflags +faststart`)],
    ['half of an MP4 whose index was at its end', 'damaged', () => firstHalf(H264)],
    ['half of a Matroska file', 'damaged', () => firstHalf(H264, 'clip.mkv')],
    ['text', 'unreadable', () => Buffer.from('This is not a video.\n'.repeat(99))],
    ['nothing', 'unreadable', () => Buffer.alloc(0)],
    ['a photo', 'unreadable', samplePhoto],
    ['a playlist', 'unreadable', playlistOfAnotherFile],
    ['sound alone', 'no_picture', () => renderClip(TONE)],
    [
      'a picture larger than 8K',
      'too_detailed',
      () =>
        renderClip(
          `-f lavfi -i color=s=16x16:r=1:d=1,format=yuvj420p,pad=6000:6000 -c:v mjpeg -huffman 0`,
          'clip.mov',
        ),
    ],
  ])('%s: %s', async (_name, failure, make) => {
    expect(await post(make())).toMatchObject({
      status: 'failed',
      failure,
      url: null,
    });
  });
});
