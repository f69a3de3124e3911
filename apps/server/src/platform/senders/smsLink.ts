import { setTimeout as delay } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@lcs/contracts/rules/calendar';
import type { Logger } from 'pino';
import type { Session } from 'smpp';
import type { CarrierSettings } from '../config';
import type { Message } from './sender';
import { bind, CarrierRefusal, LinkLost, request, unbind } from './smppSession';

// SMPP 3.4, sections 5.1.3, 5.2.5, 5.2.6 and 5.2.19.
const STATUS = { invalidBind: 0x04, systemError: 0x08, queueFull: 0x14, throttled: 0x58 };
const TON = { unknown: 0, international: 1, alphanumeric: 5 };
const NPI = { unknown: 0, e164: 1 };
const CODING = { carrierDefault: 0, ucs2: 8 };
/** The most that may await an answer, as section 2.5.2 advises. */
const WINDOW = 10;

/** A message that the carrier has not taken in this long is given up. */
const PATIENCE_MS = MINUTE_MS;
const MAX_BINDS_PER_MESSAGE = 2;
const BUSY_PAUSE_MS = SECOND_MS;
/** A busy carrier halves the pace, and each message that it takes wins a little back. */
const PACE = { slower: 2, faster: 0.98 };
const REBIND_WAIT_MS = { first: SECOND_MS, longest: 30 * SECOND_MS };

interface Waiting {
  message: Message;
  giveUpAt: number;
  linksLost: number;
  resolve: () => void;
  reject: (error: unknown) => void;
}

/** The same in ASCII and in GSM's alphabet, whichever of them is the carrier's default. */
const PLAIN_TEXT = /^[A-Za-z0-9 \n.,:;'!?()-]*$/;

/** Section 7.1.1's relative time, `YYMMDDhhmmss000R`. */
function relativeTime(ms: number): string {
  const [, time = ''] = /T(.{8})/.exec(new Date(ms).toISOString()) ?? [];
  return `${String(Math.floor(ms / DAY_MS)).padStart(6, '0')}${time.replaceAll(':', '')}000R`;
}

function submitFields({ to, text, validForMs }: Message, sender: string): object {
  return {
    source_addr: sender,
    source_addr_ton: /^\d+$/.test(sender) ? TON.unknown : TON.alphanumeric,
    source_addr_npi: NPI.unknown,
    destination_addr: to.replace('+', ''),
    dest_addr_ton: TON.international,
    dest_addr_npi: NPI.e164,
    validity_period: relativeTime(validForMs),
    data_coding: PLAIN_TEXT.test(text) ? CODING.carrierDefault : CODING.ucs2,
    short_message: text,
  };
}

/** A paced queue over one SMPP session, which is bound again whenever a message finds it gone. */
export class SmsLink {
  private readonly waiting: Record<Message['kind'], Waiting[]> = { code: [], alert: [] };
  private unanswered = 0;
  private session: Session | undefined;
  private failedBind: { error: unknown; waitMs: number; retryAt: number } | undefined;
  private draining: Promise<void> | undefined;
  private isClosed = false;
  private readonly leastGapMs: number;
  private gapMs: number;
  private nextAt = 0;

  constructor(
    private readonly settings: CarrierSettings['smpp'],
    private readonly log: Logger,
  ) {
    this.gapMs = this.leastGapMs = SECOND_MS / settings.perSecond;
  }

  send(message: Message): Promise<void> {
    return new Promise((resolve, reject) => {
      const line = this.waiting[message.kind];
      if (line.length * this.gapMs >= PATIENCE_MS) throw new Error('Too many texts are waiting');
      const giveUpAt = performance.now() + PATIENCE_MS;
      line.push({ message, giveUpAt, linksLost: 0, resolve, reject });
      this.wake();
    });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.draining;
    if (this.session) await unbind(this.session);
  }

  private wake(): void {
    this.draining ??= this.drain()
      .catch((error: unknown) => {
        for (const line of Object.values(this.waiting))
          for (const { reject } of line.splice(0)) reject(error);
      })
      .finally(() => {
        this.draining = undefined;
        if (this.hasWaiting()) this.wake();
      });
  }

  private hasWaiting(): boolean {
    return Object.values(this.waiting).some((line) => line.length > 0);
  }

  private async drain(): Promise<void> {
    while (this.hasWaiting()) {
      if (this.isClosed) throw new Error('The server is stopping');
      if (this.unanswered >= WINDOW || performance.now() < this.nextAt) {
        await delay(this.unanswered >= WINDOW ? this.gapMs : this.nextAt - performance.now());
        continue;
      }
      const session = this.session ?? (await this.bindAgain());
      const next = this.waiting.code.shift() ?? this.waiting.alert.shift();
      if (!next) return;
      if (performance.now() > next.giveUpAt) {
        next.reject(new Error('The carrier stayed too busy'));
        continue;
      }
      this.nextAt = performance.now() + this.gapMs;
      this.unanswered++;
      void this.submit(session, next).finally(() => this.unanswered--);
    }
  }

  /** After a failed bind, messages fail at once for a while, and the carrier is not hammered. */
  private async bindAgain(): Promise<Session> {
    const { failedBind } = this;
    if (failedBind && performance.now() < failedBind.retryAt) throw failedBind.error;
    try {
      const session = await bind(this.settings.url, this.log);
      session.on('close', () => this.drop(session));
      this.failedBind = undefined;
      return (this.session = session);
    } catch (error) {
      const { first, longest } = REBIND_WAIT_MS;
      const waitMs = failedBind ? Math.min(failedBind.waitMs * 2, longest) : first;
      this.failedBind = { error, waitMs, retryAt: performance.now() + waitMs };
      throw error;
    }
  }

  private drop(session: Session): void {
    if (this.session === session) this.session = undefined;
    session.destroy();
  }

  private async submit(session: Session, waiting: Waiting): Promise<void> {
    try {
      await request(session, 'submit_sm', submitFields(waiting.message, this.settings.sender));
      this.gapMs = Math.max(this.leastGapMs, this.gapMs * PACE.faster);
      waiting.resolve();
    } catch (error) {
      if (!this.recover(session, waiting, error)) return waiting.reject(error);
      this.waiting[waiting.message.kind].unshift(waiting);
      this.wake();
    }
  }

  /** True when the message is worth sending again. */
  private recover(session: Session, waiting: Waiting, error: unknown): boolean {
    const status = error instanceof CarrierRefusal ? error.status : undefined;
    if (error instanceof LinkLost || status === STATUS.invalidBind) {
      this.drop(session);
      // It may have gone through, but the same text arriving twice does no harm.
      return ++waiting.linksLost < MAX_BINDS_PER_MESSAGE;
    }
    if (![STATUS.throttled, STATUS.queueFull, STATUS.systemError].some((busy) => busy === status))
      return false;
    this.gapMs = Math.max(this.leastGapMs, Math.min(this.gapMs * PACE.slower, BUSY_PAUSE_MS));
    this.nextAt = performance.now() + BUSY_PAUSE_MS;
    return true;
  }
}
