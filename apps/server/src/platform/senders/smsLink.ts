import type { Logger } from 'pino';
import smpp, { type Pdu, type Session } from 'smpp';
import type { CarrierSettings } from '../config';

const RESPONSE_WAIT_MS = 8000;
const KEEP_ALIVE_MS = 30_000;

// SMPP 3.4, sections 5.2.4 to 5.2.6 and 5.2.19.
const VERSION_3_4 = 0x34;
const TON = { unknown: 0, international: 1, alphanumeric: 5 };
const NPI = { unknown: 0, e164: 1 };
const UCS2 = 8;

class LinkLost extends Error {}

function request(
  session: Session,
  command: 'bind_transmitter' | 'submit_sm' | 'enquire_link',
  fields: object,
): Promise<void> {
  return new Promise((resolve, reject) => {
    // A carrier that has gone quiet is treated as one that has hung up.
    const timer = setTimeout(() => session.destroy(), RESPONSE_WAIT_MS);
    const settle = (error?: Error): void => {
      clearTimeout(timer);
      session.off('close', lost);
      if (error) reject(error);
      else resolve();
    };
    const lost = (): void => settle(new LinkLost(`The carrier link dropped during ${command}`));
    const answered = ({ command_status: status }: Pdu): void =>
      settle(
        status === 0
          ? undefined
          : new Error(`The carrier refused ${command} with status ${status}`),
      );
    session.on('close', lost);
    if (!session[command](fields, answered)) lost();
  });
}

/** One bound SMPP session to the carrier, bound again whenever a message finds it gone. */
export class SmsLink {
  private session: Session | undefined;
  private bound: Promise<Session> | undefined;

  constructor(
    private readonly settings: CarrierSettings['smpp'],
    private readonly log: Logger,
  ) {}

  /** The text must fit one message: 70 Arabic letters. */
  async send(phone: string, text: string): Promise<void> {
    const { sender } = this.settings;
    const message = {
      source_addr: sender,
      source_addr_ton: /^\d+$/.test(sender) ? TON.unknown : TON.alphanumeric,
      source_addr_npi: NPI.unknown,
      destination_addr: phone.replace('+', ''),
      dest_addr_ton: TON.international,
      dest_addr_npi: NPI.e164,
      data_coding: UCS2,
      short_message: text,
    };
    const submit = async (): Promise<void> =>
      request(await (this.bound ??= this.bind()), 'submit_sm', message);
    // The same code arriving twice does no harm.
    await submit().catch((error: unknown) =>
      error instanceof LinkLost ? submit() : Promise.reject(error),
    );
  }

  close(): void {
    this.session?.destroy();
  }

  private async bind(): Promise<Session> {
    const url = new URL(this.settings.url);
    const session = smpp.connect({
      host: url.hostname,
      port: Number(url.port) || undefined,
      tls: url.protocol === 'ssmpp:',
    });
    this.session = session;
    const keepAlive = setInterval(
      () => request(session, 'enquire_link', {}).catch(() => session.destroy()),
      KEEP_ALIVE_MS,
    ).unref();
    session.setMaxListeners(0);
    session.on('close', () => {
      clearInterval(keepAlive);
      this.bound = undefined;
    });
    session.on('error', (err: Error) => {
      this.log.warn({ err }, 'The carrier link failed');
      session.destroy();
    });
    session.on('enquire_link', (pdu: Pdu) => session.send(pdu.response()));
    session.on('unbind', () => session.destroy());

    const login = {
      system_id: decodeURIComponent(url.username),
      password: decodeURIComponent(url.password),
      interface_version: VERSION_3_4,
    };
    try {
      await request(session, 'bind_transmitter', login);
      return session;
    } catch (error) {
      session.destroy();
      throw error;
    }
  }
}
