import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  HeadObjectCommand,
  paginateListObjectsV2,
  S3Client,
  S3ServiceException,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { getSignedUrl } from '@aws-sdk/s3-request-presigner';
import pLimit from 'p-limit';
import { PiecedFiles } from './pieces';
import type { Scratch } from './scratch';
import type { S3Settings } from './settings';
import {
  listAll,
  mediaTypeOf,
  unlessMissing,
  type ByteRange,
  type FileStore,
  type PartialFiles,
  type StoredFile,
} from './store';

const CONNECT_LIMIT_MS = 5000;
const SILENCE_LIMIT_MS = 60_000;
/** Each viewer holds a connection while the server sends the bytes itself. */
const MAX_CONNECTIONS = 1024;
const PARTS_AT_ONCE = 2;
const REMOVALS_AT_ONCE = 8;
/** nginx uses the link at once. The rest allows for clocks that differ. */
const LINK_LIFE_SEC = 300;

/** Gives the server's answers the codes of the disk's, which the rest of the program knows. */
function asSystemError(error: unknown): never {
  if (!(error instanceof S3ServiceException)) throw error;
  const isMissing = ['NotFound', 'NoSuchKey'].includes(error.name);
  const isAway = (error.$metadata.httpStatusCode ?? 0) >= 500;
  throw Object.assign(error, { code: isMissing ? 'ENOENT' : isAway ? 'ECONNRESET' : error.name });
}

/** A bucket on an S3 server that the owner runs. */
export class S3Store implements FileStore {
  readonly partial: PartialFiles;
  private readonly client: S3Client;
  private readonly Bucket: string;

  constructor(
    private readonly settings: S3Settings,
    scratch: Scratch,
  ) {
    const { endpoint, region, bucket, accessKeyId, secretAccessKey } = settings;
    this.Bucket = bucket;
    this.partial = new PiecedFiles(this, scratch);
    this.client = new S3Client({
      // With all four given, the SDK never asks a cloud's metadata address or sends to its hosts.
      endpoint,
      region,
      credentials: { accessKeyId, secretAccessKey },
      defaultsMode: 'standard',
      forcePathStyle: true,
      // Not every S3 server knows the newer checksums.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      requestHandler: {
        connectionTimeout: CONNECT_LIMIT_MS,
        socketTimeout: SILENCE_LIMIT_MS,
        httpAgent: { maxSockets: MAX_CONNECTIONS },
        httpsAgent: { maxSockets: MAX_CONNECTIONS },
      },
    });
  }

  async put(key: string, Body: Readable | Buffer): Promise<void> {
    const params = { ...this.at(key), Body, ContentType: mediaTypeOf(key) };
    try {
      await new Upload({ client: this.client, params, queueSize: PARTS_AT_ONCE }).done();
    } catch (error) {
      if (Body instanceof Readable) Body.destroy();
      asSystemError(error);
    }
  }

  adopt(key: string, path: string): Promise<void> {
    return this.put(key, createReadStream(path));
  }

  async find(key: string): Promise<StoredFile | undefined> {
    const head = await this.client
      .send(new HeadObjectCommand(this.at(key)))
      .catch(asSystemError)
      .catch(unlessMissing);
    return (
      head && { key, size: head.ContentLength ?? 0, changedAt: head.LastModified ?? new Date() }
    );
  }

  async read(key: string, range?: ByteRange): Promise<Readable> {
    const Range = range && `bytes=${range.start}-${range.end}`;
    const { Body } = await this.client
      .send(new GetObjectCommand({ ...this.at(key), Range }))
      .catch(asSystemError);
    return Body as Readable;
  }

  async localPath(key: string, scratch: string): Promise<string> {
    const path = join(scratch, randomUUID());
    await pipeline(await this.read(key), createWriteStream(path));
    return path;
  }

  async *list(folder: string): AsyncIterable<StoredFile> {
    const { client, Bucket } = this;
    try {
      for await (const page of paginateListObjectsV2({ client }, { Bucket, Prefix: `${folder}/` }))
        for (const { Key = '', Size = 0, LastModified = new Date() } of page.Contents ?? [])
          if (!Key.endsWith('/')) yield { key: Key, size: Size, changedAt: LastModified };
    } catch (error) {
      asSystemError(error);
    }
  }

  async remove(key: string): Promise<void> {
    await this.client.send(new DeleteObjectCommand(this.at(key))).catch(asSystemError);
  }

  async removeFolder(folder: string): Promise<void> {
    const inTurn = pLimit(REMOVALS_AT_ONCE);
    const files = await listAll(this, folder);
    await Promise.all(files.map(({ key }) => inTurn(() => this.remove(key))));
  }

  async nginxHeaders(key: string): Promise<Record<string, string>> {
    const command = new GetObjectCommand(this.at(key));
    const link = new URL(await getSignedUrl(this.client, command, { expiresIn: LINK_LIFE_SEC }));
    return { 'x-accel-redirect': `/_s3${link.pathname}${link.search}`, 'x-store-host': link.host };
  }

  async prepare(): Promise<void> {
    const { client, Bucket } = this;
    await client.send(new HeadBucketCommand({ Bucket })).catch((error: Error) => {
      const why =
        error instanceof S3ServiceException ? error.$metadata.httpStatusCode : error.message;
      throw new Error(
        `The bucket ${Bucket} at ${this.settings.endpoint} cannot be opened (${why}). ` +
          'Check that it exists, and check the address and the keys in S3_URL.',
      );
    });
  }

  close(): void {
    this.client.destroy();
  }

  private at(Key: string): { Bucket: string; Key: string } {
    return { Bucket: this.Bucket, Key };
  }
}
