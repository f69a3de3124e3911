import { Refusal } from '@lcs/contracts/refusal';
import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import type { CodeSender } from '../codeSender';
import type { CarrierSettings } from '../config';
import { SmsLink } from './smsLink';

const MAIL_WAIT_MS = 8000;

function codeText(code: string): string {
  return `رمزك في خدمات المواطن: ${code}\nلا تشاركه مع أحد.`;
}

/** Sends codes through the owner's own carrier link and mail server. */
export function carrierCodeSender({ smpp, smtp }: CarrierSettings, log: Logger): CodeSender {
  const link = new SmsLink(smpp, log);
  const mail =
    smtp &&
    createTransport({
      url: smtp.url,
      // A code must not cross a network in the clear.
      requireTLS: !['localhost', '127.0.0.1'].includes(new URL(smtp.url).hostname),
      connectionTimeout: MAIL_WAIT_MS,
      greetingTimeout: MAIL_WAIT_MS,
      socketTimeout: MAIL_WAIT_MS,
    });

  return {
    async send(destination, code) {
      const text = codeText(code);
      const sending = destination.includes('@')
        ? mail?.sendMail({ from: smtp?.from, to: destination, subject: 'رمز التحقق', text })
        : link.send(destination, text);
      if (!sending) throw new Refusal('email_unavailable');
      await sending.catch((err: unknown) => {
        log.error({ err }, 'A code could not be sent');
        throw new Refusal('code_not_sent');
      });
    },
    close: () => link.close(),
  };
}
