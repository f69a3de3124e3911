import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';
import { text } from 'node:stream/consumers';
import smpp, { type Pdu, type Session } from 'smpp';
import { SMTPServer } from 'smtp-server';

export interface Carriers {
  env: NodeJS.ProcessEnv;
  /** Those that the centre took. */
  texts: { to: string; dataCoding: number; text: string; validUntil: Date }[];
  commands: string[];
  /** Decides each `submit_sm`'s status, and how long its answer takes. */
  answer: () => number | Promise<number>;
  /** Each mail as it crossed the wire. */
  mails: string[];
  dropSmsLink(): void;
  close(): void;
}

type Incoming = Pdu & {
  system_id: string;
  password: string;
  destination_addr: string;
  data_coding: number;
  validity_period: Date;
  command: string;
  short_message: { message: string };
  response(fields: object): Pdu;
};

const BIND_FAILED = 0x0d;

async function portOf(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/** An SMPP centre and a mail server with a self-signed certificate on this machine, and the settings that reach them. */
export async function startCarriers(): Promise<Carriers> {
  const texts: Carriers['texts'] = [];
  const mails: string[] = [];
  const sessions = new Set<Session>();
  const commands: string[] = [];

  const centre = smpp.createServer((session) => {
    sessions.add(session.on('error', () => undefined));
    session.on('pdu', (pdu: Incoming) => commands.push(pdu.command));
    session.on('unbind', (pdu: Incoming) => session.send(pdu.response()));
    session.on('bind_transmitter', (pdu: Incoming) => {
      const isKnown = pdu.system_id === 'lcs' && pdu.password === 'p@ss';
      session.send(pdu.response({ command_status: isKnown ? 0 : BIND_FAILED }));
    });
    session.on('submit_sm', async (pdu: Incoming) => {
      const status = await carriers.answer();
      if (status === 0)
        texts.push({
          validUntil: pdu.validity_period,
          to: pdu.destination_addr,
          dataCoding: pdu.data_coding,
          text: pdu.short_message.message,
        });
      session.send(pdu.response({ command_status: status }));
    });
  });
  const mailServer = new SMTPServer({
    authOptional: true,
    logger: false,
    disableReverseLookup: true,
    onData: (stream, _session, done) =>
      void text(stream).then((mail) => mails.push(mail) && done()),
  });

  const dropSmsLink = (): void => sessions.forEach((session) => session.destroy());
  const carriers: Carriers = {
    commands,
    answer: () => 0,
    env: {
      SMPP_URL: `smpp://lcs:p%40ss@127.0.0.1:${await portOf(centre)}`,
      SMPP_SENDER: 'Khadamat',
      SMTP_URL: `smtp://127.0.0.1:${await portOf(mailServer.server)}`,
      MAIL_FROM: 'codes@example.com',
    },
    texts,
    mails,
    dropSmsLink,
    close() {
      dropSmsLink();
      centre.close();
      mailServer.close();
    },
  };
  return carriers;
}
