import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** The parts of ffmpeg that videos need, by the option that lists each kind. */
const NEEDED = {
  encoders: 'libx264 aac mjpeg rawvideo',
  bsfs: 'filter_units',
  filters: `aformat alimiter ametadata anull aresample asplit ebur128 format fps pan scale setparams setsar
    sidedata split tile tonemap tpad volume yadif zscale`,
};

const ADVICE =
  'Install the ffmpeg package of Debian, Ubuntu or Arch (apt-get install ffmpeg), or on a Mac ' +
  "Homebrew's ffmpeg-full, and put it first on the PATH.";

async function ask(program: string, option: string): Promise<string> {
  const { stdout } = await promisify(execFile)(program, ['-hide_banner', `-${option}`]).catch(() =>
    Promise.reject(new Error(`Videos need ${program}, which does not start. ${ADVICE}`)),
  );
  return stdout;
}

/** Throws, naming what is missing, unless this machine's ffmpeg can prepare every kind of video. */
export async function assertFfmpegIsWhole(): Promise<void> {
  const lacks = Object.entries(NEEDED).map(async ([kind, names]) => {
    // A name starts its line, or follows a column of flags.
    const listed = (await ask('ffmpeg', kind))
      .split('\n')
      .flatMap((line) => line.trim().split(/\s+/, 2));
    return names.split(/\s+/).filter((name) => !listed.includes(name));
  });
  const [missing] = await Promise.all([Promise.all(lacks), ask('ffprobe', 'version')]);
  if (missing.flat().length > 0)
    throw new Error(`This ffmpeg was built without ${missing.flat().join(', ')}. ${ADVICE}`);
}

/** A build from the latest source has no number, and counts as the newest. */
export async function ffmpegMajorVersion(): Promise<number> {
  return Number(/^ffmpeg version n?(\d+)\./.exec(await ask('ffmpeg', 'version'))?.[1] ?? Infinity);
}
