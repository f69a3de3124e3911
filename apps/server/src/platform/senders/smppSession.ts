import type { Logger } from 'pino';
import smpp, { type Pdu, type Session } from 'smpp';

/** A busy carrier can take many seconds, and sending again meanwhile would deliver twice. */
const RESPONSE_WAIT_MS = 30_000;
const BIND_WAIT_MS = 10_000;
const UNBIND_WAIT_MS = 2000;
const KEEP_ALIVE_MS = 30_000;
const VERSION_3_4 = 0x34;

export class LinkLost extends Error {}

/** The carrier's "no", with its `command_status`. */
export class CarrierRefusal extends Error {
  constructor(
    command: string,
    readonly status: number,
  ) {
    super(`The carrier refused ${command} with status 0x${status.toString(16)}`);
  }
}

export function request(
  session: Session,
  command: 'bind_transmitter' | 'submit_sm' | 'enquire_link' | 'unbind',
  fields: object = {},
  waitMs = RESPONSE_WAIT_MS,
): Promise<void> {
  return new Promise((resolve, reject) => {
    // A carrier that has gone quiet is treated as one that has hung up.
    const timer = setTimeout(() => session.destroy(), waitMs);
    const settle = (error?: Error): void => {
      clearTimeout(timer);
      session.off('close', lost);
      if (error) reject(error);
      else resolve();
    };
    const lost = (): void => settle(new LinkLost(`The carrier link dropped during ${command}`));
    const answered = ({ command_status: status }: Pdu): void =>
      settle(status === 0 ? undefined : new CarrierRefusal(command, status));
    session.on('close', lost);
    if (!session[command](fields, answered)) lost();
  });
}

/** Connects and binds as a transmitter. The session keeps itself alive until it closes. */
export async function bind(address: string, log: Logger): Promise<Session> {
  const url = new URL(address);
  const session = smpp.connect({
    host: url.hostname,
    port: Number(url.port) || undefined,
    tls: url.protocol === 'ssmpp:',
  });
  const keepAlive = setInterval(
    () => request(session, 'enquire_link').catch(() => session.destroy()),
    KEEP_ALIVE_MS,
  ).unref();
  session.setMaxListeners(0);
  session.on('close', () => clearInterval(keepAlive));
  session.on('error', (err: Error) => {
    log.warn({ err }, 'The carrier link failed');
    session.destroy();
  });
  session.on('enquire_link', (pdu: Pdu) => session.send(pdu.response()));
  session.on('unbind', (pdu: Pdu) => {
    session.send(pdu.response());
    session.close();
  });

  const login = {
    system_id: decodeURIComponent(url.username),
    password: decodeURIComponent(url.password),
    interface_version: VERSION_3_4,
  };
  try {
    await request(session, 'bind_transmitter', login, BIND_WAIT_MS);
    return session;
  } catch (error) {
    session.destroy();
    throw error;
  }
}

/** A carrier that is not told may count the old bind against the next one. */
export async function unbind(session: Session): Promise<void> {
  await request(session, 'unbind', {}, UNBIND_WAIT_MS).catch(() => undefined);
  session.destroy();
}
