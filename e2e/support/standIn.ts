import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fillPath } from '@lcs/contracts/route';
import { LOCAL_COMMAND } from '../../scripts/lib/command.mjs';

/** Runs the real server, as `npm start` does, on a free port and with nothing kept. */
export function startStandIn(flags = ['--empty'], env = {}) {
  const demo = [LOCAL_COMMAND, 'demo', '--memory', '--web', 'dist/web'];
  return startCommand(process.execPath, [...demo, ...flags], { env });
}

/** Resolves once the command says that its server is ready. */
export async function startCommand(command, args, { env = {}, cwd = '.' } = {}) {
  const server = spawn(command, args, {
    cwd,
    env: { ...process.env, PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const origin = await new Promise<string>((resolve, reject) => {
    server.once('exit', () => reject(new Error('The server did not start')));
    createInterface(server.stdout).on('line', (line) => {
      if (line.startsWith('Ready at ')) resolve(line.slice('Ready at '.length));
      else if (line.startsWith('{')) console.error(line);
    });
  });
  return { origin, stop: () => server.kill() && once(server, 'exit') };
}

/** Calls routes over HTTP, to set a test up. A refusal is thrown. */
export function httpClient(origin, token?) {
  async function send(method, path, init) {
    const headers = { ...init.headers, ...(token && { authorization: `Bearer ${token}` }) };
    const response = await fetch(origin + path, { ...init, method, headers });
    const reply = await response.json();
    if (!response.ok)
      throw Object.assign(new Error(`${method} ${path}: ${JSON.stringify(reply)}`), reply);
    return reply;
  }
  return {
    token,
    call: (route, { params = {}, query = {}, body = {} } = {}) =>
      send(route.method, `${fillPath(route.path, params)}?${new URLSearchParams(query)}`, {
        headers: { 'content-type': 'application/json', 'idempotency-key': crypto.randomUUID() },
        body: route.method === 'GET' ? undefined : JSON.stringify(body),
      }),
    upload(purpose, bytes) {
      const body = new FormData();
      body.set('purpose', purpose);
      body.set('file', new Blob([bytes]), 'upload');
      return send('POST', '/media', { body });
    },
  };
}
