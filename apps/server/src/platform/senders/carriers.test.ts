import { pino } from 'pino';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { startCarriers } from '../../testing/carriers';
import { carrierSender } from './carriers';

const [INVALID_BIND, INVALID_NUMBER, THROTTLED] = [0x04, 0x0b, 0x58];
let carriers, sender;

function connect({ perSecond = 1000, url = carriers.env.SMPP_URL } = {}) {
  const smtp = { url: carriers.env.SMTP_URL, from: carriers.env.MAIL_FROM };
  const smpp = { url, sender: 'Khadamat', perSecond };
  sender = carrierSender({ smpp, smtp }, pino({ level: 'silent' }));
}
const send = (text, more) =>
  sender.send({
    to: '+218913000001',
    text,
    subject: 'Hi',
    kind: 'code',
    validForMs: 600_000,
    ...more,
  });
const textsTaken = () => carriers.texts.map(({ text }) => text);
const countOf = (command) => carriers.commands.filter((each) => each === command).length;

beforeEach(async () => {
  carriers = await startCarriers();
  connect();
});
afterEach(async () => {
  vi.useRealTimers();
  await sender.close();
  carriers.close();
});

it('sends Arabic as UCS-2 and English as plain text, each with a validity, and unbinds at a stop', async () => {
  await send('رمزك 123456');
  await send('Your code: 123456', { validForMs: 24 * 3_600_000 });
  await sender.close();
  expect(carriers.texts).toMatchObject([
    { to: '218913000001', dataCoding: 8, text: 'رمزك 123456' },
    { dataCoding: 0, text: 'Your code: 123456' },
  ]);
  const minutes = carriers.texts.map(({ validUntil }) =>
    Math.round((validUntil - Date.now()) / 60_000),
  );
  expect(minutes).toEqual([10, 1440]);
  expect(carriers.commands.at(-1)).toBe('unbind');
});

it('delivers all of 30, each once, to a carrier that takes 10 a second', async () => {
  connect({ perSecond: 50 });
  const taken = [];
  carriers.answer = () => {
    if (taken.filter((at) => at > performance.now() - 1000).length >= 10) return THROTTLED;
    taken.push(performance.now());
    return 0;
  };
  const texts = Array.from({ length: 30 }, (_, index) => `code ${index}`);
  await Promise.all(texts.map((text) => send(text)));
  expect(textsTaken().sort()).toEqual(texts.sort());
});

it('sends codes ahead of alerts', async () => {
  await Promise.all([send('a', { kind: 'alert' }), send('b', { kind: 'alert' }), send('code')]);
  expect(textsTaken()).toEqual(['code', 'a', 'b']);
});

it('waits 9 seconds for an answer without sending again', async () => {
  await send('bound');
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  carriers.answer = async () => {
    await vi.advanceTimersByTimeAsync(9000);
    return 0;
  };
  await send('slow');
  expect([countOf('submit_sm'), countOf('bind_transmitter')]).toEqual([2, 1]);
});

it('binds again after "invalid bind status" and after a dropped link', async () => {
  const statuses = [INVALID_BIND];
  carriers.answer = () => statuses.pop() ?? 0;
  await send('one');
  carriers.dropSmsLink();
  await send('two');
  expect([textsTaken(), countOf('bind_transmitter')]).toEqual([['one', 'two'], 3]);
});

it('gives up at once on a refused number, and does not hammer a carrier that refuses the bind', async () => {
  carriers.answer = () => INVALID_NUMBER;
  await expect(send('one')).rejects.toThrow('0xb');
  await sender.close();
  connect({ url: carriers.env.SMPP_URL.replace('lcs:', 'stranger:') });
  const outcomes = await Promise.allSettled([1, 2, 3].map(() => send('two')));
  expect(outcomes.map(({ status }) => status)).toEqual(Array(3).fill('rejected'));
  expect([countOf('submit_sm'), countOf('bind_transmitter')]).toEqual([1, 2]);
});

it('mails through a server on this machine whose certificate is self-signed', async () => {
  await send('Your code: 123456', { to: 'salem@example.com' });
  expect(carriers.mails).toEqual([expect.stringContaining('Your code: 123456')]);
});
