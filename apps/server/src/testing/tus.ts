import { request, type ClientRequest } from 'node:http';
import { UPLOADS_PATH } from '@lcs/contracts/api/uploads';

/** The tus protocol, one request at a time, as one signed-in person. */
export class TusSender {
  constructor(
    private readonly origin: string,
    private readonly token: string | undefined,
  ) {}

  send(method: string, path: string, headers: object = {}, body?: Buffer): Promise<Response> {
    return fetch(this.origin + path, {
      method,
      headers: this.headers(headers),
      body: body as BodyInit | undefined,
    });
  }

  create(length: number): Promise<Response> {
    return this.send('POST', UPLOADS_PATH, { 'upload-length': length });
  }

  /** Resolves to the new upload's path. */
  async begin(length: number): Promise<string> {
    return (await this.create(length)).headers.get('location') ?? '';
  }

  patch(path: string, offset: number, bytes: Buffer): Promise<Response> {
    return this.send('PATCH', path, patchHeaders(offset), bytes);
  }

  async offset(path: string): Promise<number> {
    return Number((await this.send('HEAD', path)).headers.get('upload-offset'));
  }

  /** A request whose body the caller writes, and may never end. */
  openPatch(path: string, headers: object = {}): ClientRequest {
    return request(this.origin + path, {
      method: 'PATCH',
      headers: this.headers({ ...patchHeaders(0), ...headers }),
    }).on('error', () => undefined);
  }

  private headers(more: object): Record<string, string> {
    return { authorization: `Bearer ${this.token}`, 'tus-resumable': '1.0.0', ...more };
  }
}

function patchHeaders(offset: number): object {
  return { 'upload-offset': offset, 'content-type': 'application/offset+octet-stream' };
}

export function mediaIdOf(uploadPath: string): string {
  return uploadPath.slice(UPLOADS_PATH.length + 1);
}
