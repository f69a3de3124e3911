import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { connect, createServer, type AddressInfo } from 'node:net';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';
import { CreateBucketCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { nginxPath, seaweedPath } from '../../../../scripts/lib/programs.mjs';

const HOST = '127.0.0.1';
const POLL_MS = 100;
const MAX_POLLS = 600;
const SHIPPED_NGINX_FILE = new URL('../../../../deploy/nginx.conf', import.meta.url);

export async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, HOST));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

export async function end(child: ChildProcess, signal: NodeJS.Signals): Promise<void> {
  if (child.exitCode === null && child.signalCode === null && child.kill(signal))
    await once(child, 'exit');
}

async function untilAnswered(child: ChildProcess, ask: () => Promise<unknown>): Promise<void> {
  for (let polls = 0; ; polls++) {
    try {
      return void (await ask());
    } catch (error) {
      if (child.exitCode === null && polls < MAX_POLLS) await delay(POLL_MS);
      else throw (await end(child, 'SIGKILL'), error);
    }
  }
}

export interface S3Server {
  /** The `S3_URL` of an empty bucket. */
  url: string;
  port: number;
  stop(): Promise<void>;
}

/** A private SeaweedFS on this machine, which refuses anyone without its keys. */
export async function startSeaweed(folder: string): Promise<S3Server> {
  const parts = ['s3', 'master', 'volume', 'filer'];
  const ports = await freePorts(2 * parts.length);
  const [port = 0] = ports;
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = { name: 'lcs', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));
  const flags = [
    `-dir=. -ip=${HOST} -ip.bind=${HOST} -master.telemetry=false -master.peers=none`,
    '-master.volumeSizeLimitMB=64 -volume.max=32 -filer.localSocket=filer.sock',
    '-s3 -s3.config=s3.json -s3.port.iceberg=0 -s3.localSocket=s3.sock',
    ...parts.map(
      (part, at) => `-${part}.port=${ports[2 * at]} -${part}.port.grpc=${ports[2 * at + 1]}`,
    ),
  ];
  const child = spawn(seaweedPath() ?? 'weed', ['server', ...flags.join(' ').split(' ')], {
    cwd: folder,
    stdio: 'ignore',
  });
  const client = new S3Client({
    endpoint: `http://${HOST}:${port}`,
    region: 'us-east-1',
    credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
    defaultsMode: 'standard',
    forcePathStyle: true,
  });
  await untilAnswered(child, () => client.send(new CreateBucketCommand({ Bucket: 'lcs' })));
  await untilAnswered(child, () =>
    client.send(new PutObjectCommand({ Bucket: 'lcs', Key: 'ready', Body: 'yes' })),
  );
  client.destroy();
  return {
    url: `http://${accessKey}:${secretKey}@${HOST}:${port}/lcs`,
    port,
    stop: () => end(child, 'SIGKILL'),
  };
}

export interface Nginx {
  origin: string;
  /** Its certificate, for callers to trust. */
  ca: Buffer;
  logs(): Promise<string>;
  stop(): Promise<void>;
}

/** nginx with the shipped file, changed only in its addresses and paths. */
export async function startNginx(
  folder: string,
  behind: { serverPorts: number[]; s3Port?: number; dataDir?: string },
): Promise<Nginx> {
  const [port = 0] = await freePorts(1);
  await mkdir(folder, { recursive: true });
  const certificate = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 1
    -subj /CN=${HOST} -addext subjectAltName=IP:${HOST} -keyout key.pem -out chain.pem`;
  await promisify(execFile)('openssl', certificate.split(/\s+/), { cwd: folder });
  const site = (await readFile(SHIPPED_NGINX_FILE, 'utf8'))
    .replaceAll(/:400([12])/g, (_, nth: string) => `:${behind.serverPorts[Number(nth) - 1]}`)
    .replace(':8333', `:${behind.s3Port ?? port}`)
    .replace('listen 443', `listen ${HOST}:${port}`)
    .replace('/etc/ssl/certs/ca-certificates.crt', '/etc/lcs/chain.pem')
    .replace('/var/lib/lcs', behind.dataDir ?? join(folder, 'no-files'))
    .replaceAll(/\/etc\/lcs|\/var\/log\/nginx/g, folder);
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (kind) => `${kind}_temp_path ${join(folder, kind)};`,
  );
  const user = process.getuid?.() === 0 ? `user ${userInfo().username};` : '';
  await writeFile(
    join(folder, 'nginx.conf'),
    `daemon off; worker_processes auto; ${user} pid nginx.pid; error_log stderr; events { worker_connections 8192; }
    worker_rlimit_nofile 16384; http { access_log off; ${temporary.join(' ')}\n${site} }`,
  );
  const child = spawn(nginxPath() ?? 'nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await untilAnswered(child, async () => {
    const socket = connect(port, HOST);
    await once(socket, 'connect').finally(() => socket.destroy());
  });
  const read = (name: string): Promise<string> => readFile(join(folder, name), 'utf8');
  return {
    origin: `https://${HOST}:${port}`,
    ca: await readFile(join(folder, 'chain.pem')),
    logs: async () => (await read('lcs-access.log')) + (await read('lcs-error.log')),
    stop: () => end(child, 'SIGTERM'),
  };
}
