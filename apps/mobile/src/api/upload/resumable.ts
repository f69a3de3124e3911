import { absoluteUrl, connection } from '@lcs/client/connection';
import { UPLOADS_PATH } from '@lcs/contracts/api/uploads';
import { REFUSALS, type RefusalCode } from '@lcs/contracts/messages/index';
import {
  invalid,
  isRefusal,
  Refusal,
  refusalBody,
  type RefusalDetails,
} from '@lcs/contracts/refusal';
import { Upload, type DetailedError, type HttpResponse } from 'tus-js-client';
import { videoFiles } from '../../services/video/files';
import type { KeptFile } from '../../services/video/types';

/** A phone turns each part into base64 on the thread that draws the app. */
const PART_BYTES = 512 * 1024;
/** A connection can die without an error, when the phone changes network. */
const STALL_MS = 60_000;

interface Transfer {
  /** Resumes this upload. Without it, one is begun. */
  path: string | undefined;
  signal: AbortSignal;
  onBegun: (path: string) => void;
  onProgress: (fraction: number) => void;
}

function authorization(): Record<string, string> {
  return { Authorization: `Bearer ${connection.token}` };
}

function refusalIn(response: HttpResponse): Refusal | undefined {
  // A reply to HEAD has no body.
  if (response.getStatus() === 404) return new Refusal('not_found');
  if (response.getStatus() === 401) return new Refusal('signed_out');
  try {
    const {
      code,
      message: _message,
      ...details
    } = refusalBody.parse(JSON.parse(response.getBody()));
    return code in REFUSALS
      ? new Refusal(code as RefusalCode, details as RefusalDetails)
      : undefined;
  } catch {
    return undefined;
  }
}

function asRefusal(error: Error | DetailedError): Refusal {
  const { originalResponse, causingError } = error as Partial<DetailedError>;
  if (isRefusal(causingError)) return causingError;
  return (originalResponse && refusalIn(originalResponse)) ?? new Refusal('unreachable');
}

/** One try at sending what the server lacks. Resolves to the media id; fails with a `Refusal`. */
export function sendResumably(
  { name, bytes }: KeptFile,
  { path, signal, onBegun, onProgress }: Transfer,
): Promise<string> {
  return new Promise((resolve, reject) => {
    let mediaId = '';
    let isOver = false;
    let stall: ReturnType<typeof setTimeout> | undefined;
    const end = (error?: Refusal): void => {
      isOver = true;
      clearTimeout(stall);
      signal.removeEventListener('abort', cut);
      if (error) reject(error);
      else resolve(mediaId);
    };
    const cut = (): void => {
      void upload.abort();
      end(new Refusal('unreachable'));
    };
    const noteLife = (): void => {
      clearTimeout(stall);
      if (!isOver) stall = setTimeout(cut, STALL_MS);
    };

    const slice = async (
      start: number,
      stop: number,
    ): Promise<{ value: unknown; done: false }> => ({
      value: await videoFiles
        .read(name, start, stop)
        .catch(() => Promise.reject(invalid('file', 'video_gone'))),
      // tus checks a part marked as the last against its `size`, which only a Blob has.
      done: false,
    });
    const upload = new Upload({ name } as File, {
      // Given both, tus would start again from nothing whenever a proxy answers 502.
      ...(path ? { uploadUrl: absoluteUrl(path) } : { endpoint: absoluteUrl(UPLOADS_PATH) }),
      headers: authorization(),
      chunkSize: PART_BYTES,
      retryDelays: null,
      storeFingerprintForResuming: false,
      fingerprint: async () => name,
      fileReader: { openFile: async () => ({ size: bytes, slice, close: () => undefined }) },
      onBeforeRequest() {
        if (isOver) throw new Refusal('unreachable');
        noteLife();
      },
      onUploadUrlAvailable() {
        mediaId = upload.url?.split('/').pop() ?? '';
        if (!path) onBegun(`${UPLOADS_PATH}/${mediaId}`);
      },
      onProgress(sent) {
        noteLife();
        if (!isOver) onProgress(sent / bytes);
      },
      onSuccess: () => end(),
      onError: (error) => end(asRefusal(error)),
    });
    signal.addEventListener('abort', cut);
    if (signal.aborted) cut();
    else upload.start();
  });
}

/** Frees the upload's share of the day's quota. If this fails, the server sweeps it later. */
export function abandonUpload(path: string): void {
  Upload.terminate(absoluteUrl(path), { headers: authorization(), retryDelays: null }).catch(
    () => undefined,
  );
}
