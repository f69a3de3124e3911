import { execFile, type ExecFileException } from 'node:child_process';
import { availableParallelism, getPriority, setPriority } from 'node:os';
import type { VideoFailure } from '@lcs/contracts/api/uploads';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { assertFfmpegIsWhole } from './abilities';

export const FFMPEG_THREADS = Math.min(availableParallelism(), 4);
/** Unix niceness. Both leave the CPU to the wallet, and a waiting author comes before polish. */
export const NICENESS = { awaited: 10, background: 15 };

const TIME_LIMIT_MS = 15 * MINUTE_MS;
const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;
/** 8K, with the padding that decoders add. */
const MAX_PIXELS = 8192 * 4352;
/** Containers that hold their own media. A playlist could name other files on the server. */
const FORMATS = 'mov,matroska,avi,mpegts,mpeg,flv,asf,ogg';

/** What ffmpeg prints when the server is at fault. After some of these it still exits with 0. */
const SERVER_FAULT =
  /No space left|quota exceeded|Cannot allocate memory|Too many open files|Read-only file system|Permission denied|No such file|Resource temporarily unavailable/;
/** How ffmpeg exits when it is asked to stop. */
const INTERRUPTED = 255;
const STOP_SIGNALS = ['SIGTERM', 'SIGINT', 'SIGHUP'];

/** ffmpeg died or ran out of time. Either the file or the server may be at fault. */
export class Crash extends Error {}

/** This upload will never become a video. */
export class BadClip extends Error {
  constructor(
    readonly failure: VideoFailure,
    detail = '',
  ) {
    super(`${failure} ${detail}`);
  }
}

export interface RunOptions {
  signal: AbortSignal;
  niceness: number;
  cwd?: string;
}

/** ffmpeg's options, as `{crf: 27}` for `-crf 27`. */
export function flags(options: Record<string, string | number | undefined>): string[] {
  return Object.entries(options).flatMap(([name, value]) =>
    value === undefined ? [] : [`-${name}`, String(value)],
  );
}

/** Opens a file that nobody has vouched for. */
export function untrustedInput(path: string): string[] {
  return flags({
    protocol_whitelist: 'file',
    format_whitelist: FORMATS,
    max_pixels: MAX_PIXELS,
    threads: FFMPEG_THREADS,
    i: path,
  });
}

function failureIn(log: string, otherwise: VideoFailure): VideoFailure {
  if (log.includes('max pixel count')) return 'too_detailed';
  return log.includes('moov atom not found') ? 'damaged' : otherwise;
}

function lowerPriority(pid: number, niceness: number): void {
  try {
    setPriority(pid, Math.max(niceness, getPriority()));
  } catch {
    // It has already ended.
  }
}

type Program = 'ffmpeg' | 'ffprobe';

/** The file is blamed only when nothing else explains the failure. */
async function explain(program: Program, error: ExecFileException, log: string): Promise<Error> {
  if (error.code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER') return new BadClip('not_processed');
  if (error.signal)
    return STOP_SIGNALS.includes(error.signal) ? error : new Crash(`${error.signal} ${log}`);
  if (typeof error.code !== 'number' || error.code === INTERRUPTED) return error;
  await assertFfmpegIsWhole();
  return new BadClip(failureIn(log, program === 'ffprobe' ? 'unreadable' : 'damaged'), log);
}

/** Throws `BadClip` when the file is at fault, and any other error when the server may be. */
export async function run(
  program: Program,
  args: string[],
  { signal, niceness, cwd }: RunOptions,
): Promise<{ output: string; log: string }> {
  const [error, output, log] = await new Promise<[ExecFileException | null, string, string]>(
    (resolve) => {
      const child = execFile(
        program,
        ['-v', 'error', ...args],
        { signal, cwd, timeout: TIME_LIMIT_MS, killSignal: 'SIGKILL', maxBuffer: MAX_OUTPUT_BYTES },
        (...ending) => resolve(ending),
      );
      if (child.pid) lowerPriority(child.pid, niceness);
    },
  );
  signal.throwIfAborted();
  if (SERVER_FAULT.test(log)) throw new Error(`${program}: ${log}`);
  if (error) throw await explain(program, error, log);
  return { output, log };
}
