// React Native's own XMLHttpRequest and WebSocket, over stand-ins for their two native modules.
import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { fileURLToPath } from 'node:url';
import { DeviceEventEmitter as events, NativeModules, Platform } from 'react-native';

// Jest would give the package's stub for browsers.
const NodeSocket = require(require.resolve('ws/package.json').replace('package.json', 'index.js'));

const BOUNDARY = 'journey';

/** Each reply so far, as `{method, path, status}`. */
export const replies = [];
const requests = new Map();
const sockets = new Map();

function encodeForm(parts) {
  const encoded = parts.flatMap(({ headers, string, uri }) => {
    const lines = (Array.isArray(headers) ? headers : Object.entries(headers)).map(
      ([name, value]) => `${name}: ${value}\r\n`,
    );
    const content = uri ? readFileSync(fileURLToPath(uri)) : string;
    return [`--${BOUNDARY}\r\n${lines.join('')}\r\n`, content, '\r\n'];
  });
  return Buffer.concat([...encoded, `--${BOUNDARY}--\r\n`].map((part) => Buffer.from(part)));
}

function send(id, method, url, headers, { string, base64, formData }) {
  const sent = request(url, { method, headers, agent: false }, async (reply) => {
    const text = Buffer.concat(await reply.toArray().catch(() => [])).toString();
    replies.push({ method, path: url.replace(/^http:\/\/[^/]+/, ''), status: reply.statusCode });
    events.emit('didReceiveNetworkResponse', [id, reply.statusCode, reply.headers, url]);
    events.emit('didReceiveNetworkData', [id, text]);
    events.emit('didCompleteNetworkResponse', [id, null]);
    requests.delete(id);
  });
  sent.on('error', ({ message }) => {
    events.emit('didCompleteNetworkResponse', [id, message]);
    requests.delete(id);
  });
  if (formData) sent.setHeader('content-type', `multipart/form-data; boundary=${BOUNDARY}`);
  const body = formData ? encodeForm(formData) : base64 ? Buffer.from(base64, 'base64') : string;
  requests.set(id, sent.end(body));
}

export function isWireQuiet() {
  return requests.size === 0;
}

/** While it is asleep, the phone's sockets hear nothing and the server knows of none. */
export const radio = {
  isAsleep: false,
  sleep() {
    radio.isAsleep = true;
    for (const socket of sockets.values()) socket.terminate();
  },
};

let lastIosId = 0;
Object.assign(NativeModules.Networking, {
  abortRequest: (id) => requests.get(id)?.destroy(),
  sendRequest: Platform.select({
    android: (method, url, id, headers, body) =>
      send(id, method, url, Object.fromEntries(headers), body),
    ios({ method, url, headers, data }, tellId) {
      tellId(++lastIosId);
      send(lastIosId, method, url, headers, data);
    },
  }),
});

Object.assign(NativeModules.WebSocketModule, {
  connect(url, protocols, _options, id) {
    if (radio.isAsleep) return;
    // Both platforms name the server itself as the origin.
    const origin = url.replace(/^ws/, 'http').replace(/\/ws$/, '');
    const socket = new NodeSocket(url, protocols, { origin });
    const tell = (name, fields) => events.emit(`websocket${name}`, { id, ...fields });
    socket.on('open', () => tell('Open', { protocol: socket.protocol }));
    socket.on('message', (data) => tell('Message', { type: 'text', data: String(data) }));
    socket.on('close', (code) => tell('Closed', { code, reason: '' }));
    socket.on('error', ({ message }) => tell('Failed', { message }));
    sockets.set(id, socket);
  },
  send: (text, id) => sockets.get(id).send(text),
  close: (code, reason, id) => sockets.get(id)?.close(code, reason),
});

globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
globalThis.WebSocket = require('react-native/Libraries/WebSocket/WebSocket').default;
// The preset's constants have neither, and an Android phone's always do.
Object.assign(Platform.constants, { Brand: 'samsung', Model: 'SM-A055F' });
