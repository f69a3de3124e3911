import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { IncomingHttpHeaders, IncomingMessage } from 'node:http';
import { request } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { Context } from '../context';
import { productionConfig } from '../platform/config';
import { createServer } from '../server';
import { startCarriers } from '../testing/carriers';
import { createDatabase } from '../testing/cluster';
import { end, freePorts, startNginx, startSeaweed, type Nginx } from '../testing/programs';

/** The niceness that is nearest to the `CPUWeight=20` of all but the payments' server. */
const GIVING_WAY = 7;

export interface Answer {
  status: number;
  headers: IncomingHttpHeaders;
  bytes: Buffer;
}

/** One `lcs` process, which can be stopped and started again. */
export class Member {
  private child?: ChildProcess;

  constructor(
    private readonly args: string[],
    readonly env: NodeJS.ProcessEnv,
    private readonly niceness = 0,
  ) {}

  async start(): Promise<void> {
    const child = spawn('nice', ['-n', String(this.niceness), process.execPath, ...this.args], {
      env: this.env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.child = child;
    await new Promise((resolve, reject) => {
      child.once('exit', () => reject(new Error(`${this.args.join(' ')} did not start`)));
      child.stdout.on('data', (line) =>
        String(line).includes('Ready') ? resolve(line) : process.stdout.write(line),
      );
    });
  }

  async stop(signal: NodeJS.Signals): Promise<void> {
    if (this.child) await end(this.child, signal);
  }
}

/** nginx, two servers and a worker, as production runs them. With S3, no two share a folder. */
export class Site {
  /** For making accounts and reading the books. It serves nothing. */
  context!: Context;
  nginx!: Nginx;
  servers: Member[] = [];
  worker!: Member;
  private readonly cleanUps: (() => unknown)[] = [];

  constructor(
    /** The bundled `lcs` command. */
    private readonly command: string,
    private readonly clusterFolder: string,
  ) {}

  async open(store: 'disk' | 's3'): Promise<void> {
    const { cleanUps, command } = this;
    const folder = await mkdtemp(join(tmpdir(), 'lcs-cluster-'));
    cleanUps.push(() => rm(folder, { recursive: true, force: true }));
    const carriers = await startCarriers();
    const s3 = store === 's3' ? await startSeaweed(join(folder, 'seaweed')) : undefined;
    cleanUps.push(carriers.close, () => s3?.stop());
    const shared = {
      ...carriers.env,
      PATH: process.env.PATH,
      AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: 'true',
      DATABASE_URL: await createDatabase(this.clusterFolder, randomUUID()),
      APP_SECRET: randomUUID(),
      TLS_PROXY: '127.0.0.1',
      FILES_SENT_BY: 'nginx',
      S3_URL: s3?.url,
    };
    const envOf = (name: string): NodeJS.ProcessEnv => ({
      ...shared,
      DATA_DIR: join(folder, s3 ? name : 'data'),
    });

    const reader = await createServer(productionConfig(envOf('reader')), { runsTasks: false });
    this.context = reader.context;
    cleanUps.push(reader.close);
    const serverPorts = await freePorts(2);
    this.servers = serverPorts.map(
      (port, index) =>
        new Member(
          [command, 'serve', '--no-worker'],
          {
            ...envOf(`server-${port}`),
            PORT: String(port),
          },
          index === 0 ? 0 : GIVING_WAY,
        ),
    );
    this.worker = new Member([command, 'worker'], envOf('worker'), GIVING_WAY);
    const members = [...this.servers, this.worker];
    cleanUps.push(...members.map((member) => () => member.stop('SIGKILL')));
    await Promise.all(members.map((member) => member.start()));
    const behind = { serverPorts, s3Port: s3?.port, dataDir: join(folder, 'data') };
    this.nginx = await startNginx(join(folder, 'nginx'), behind);
    cleanUps.push(this.nginx.stop);
  }

  async close(): Promise<void> {
    for (const cleanUp of this.cleanUps.toReversed()) await cleanUp();
  }

  /** One request through nginx. */
  async ask(
    method: string,
    path: string,
    headers: Record<string, string | number> = {},
    body?: Buffer,
  ): Promise<Answer> {
    const { origin, ca } = this.nginx;
    const sending = request(origin + path, { method, headers, ca }).end(body);
    const [reply] = (await once(sending, 'response')) as [IncomingMessage];
    sending.on('error', () => undefined);
    return { status: reply.statusCode ?? 0, headers: reply.headers, bytes: await buffer(reply) };
  }
}
