import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import { isThisMachine } from '../clearText';
import type { CarrierSettings } from '../config';
import { isEmail, type Sender } from './sender';
import { SmsLink } from './smsLink';

const MAIL_WAIT_MS = 8000;

/** Sends through the owner's own carrier link and mail server. */
export function carrierSender({ smpp, smtp }: CarrierSettings, log: Logger): Sender {
  const link = new SmsLink(smpp, log);
  const isLocal = smtp !== undefined && isThisMachine(new URL(smtp.url).hostname);
  const mail =
    smtp &&
    createTransport({
      url: smtp.url,
      // A code must not cross a network in the clear. On this machine it crosses none, and a mail
      // server's certificate there is seldom one that can be checked.
      requireTLS: !isLocal,
      tls: { rejectUnauthorized: !isLocal },
      connectionTimeout: MAIL_WAIT_MS,
      greetingTimeout: MAIL_WAIT_MS,
      socketTimeout: MAIL_WAIT_MS,
    });

  return {
    hasMail: mail !== undefined,
    async send(message) {
      const { to, subject, text } = message;
      if (!isEmail(to)) return link.send(message);
      if (!mail) throw new Error('No mail server is set');
      await mail.sendMail({ from: smtp.from, to, subject, text });
    },
    close: () => link.close(),
  };
}
