import { execFile } from 'node:child_process';
import { availableParallelism, getPriority, setPriority } from 'node:os';
import type { VideoFailure } from '@lcs/contracts/api/uploads';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';

export const FFMPEG_THREADS = Math.min(availableParallelism(), 4);
/** Unix niceness. Both leave the CPU to the wallet, and a waiting author comes before polish. */
export const NICENESS = { awaited: 10, background: 15 };

const TIME_LIMIT_MS = 15 * MINUTE_MS;
const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;
/** 8K, with the padding that decoders add. */
const MAX_PIXELS = 8192 * 4352;
/** Containers that hold their own media. A playlist could name other files on the server. */
const FORMATS = 'mov,matroska,avi,mpegts,mpeg,flv,asf,ogg';

/** What ffmpeg prints when the server is at fault, so that another try may work. */
const SERVER_FAULT = /No space left|Cannot allocate memory|Too many open files/;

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

/** Throws `BadClip` when the file is at fault, and any other error when the server is. */
export function run(
  program: 'ffmpeg' | 'ffprobe',
  args: string[],
  { signal, niceness }: RunOptions,
): Promise<{ output: string; log: string }> {
  return new Promise((resolve, reject) => {
    const child = execFile(
      program,
      ['-v', 'error', ...args],
      { signal, timeout: TIME_LIMIT_MS, killSignal: 'SIGKILL', maxBuffer: MAX_OUTPUT_BYTES },
      (error, output, log) => {
        if (!error) return resolve({ output, log });
        if (signal.aborted || SERVER_FAULT.test(log)) return reject(error);
        if (child.killed) return reject(new BadClip('not_processed', 'over its limits'));
        if (typeof error.code !== 'number') return reject(error);
        reject(new BadClip(failureIn(log, program === 'ffprobe' ? 'unreadable' : 'damaged'), log));
      },
    );
    if (child.pid) lowerPriority(child.pid, niceness);
  });
}
