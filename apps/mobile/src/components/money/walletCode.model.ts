import { askedAmount, MAX_NOTE_LENGTH, recipientAddress } from '@lcs/contracts/api/wallet';
import { LINK_ROOT, links } from '@lcs/contracts/links';
import { formatPhone } from '@lcs/contracts/rules/phone';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import { formatWalletNumber } from '@lcs/contracts/rules/walletNumber';

/** Whom a code or a link pays, and what they asked for, if anything. */
export interface WalletCode {
  to: string;
  amount?: number;
  note?: string;
}

const CODE_START = `lcs://${LINK_ROOT}${links.transfer()}?`;

/** A link, so that the phone's own camera opens the app too. */
export function walletCode({ to, amount, note }: WalletCode): string {
  return `lcs://${LINK_ROOT}${links.transfer({ to, amount, note: note || undefined })}`;
}

/** Anyone can write a link, so an amount that is not whole, payable dirhams counts as none. */
export function askedIn({
  amount = '',
  note,
}: Partial<Record<'amount' | 'note', string>>): Omit<WalletCode, 'to'> {
  return {
    amount: /^\d+$/.test(amount) ? askedAmount.safeParse(Number(amount)).data : undefined,
    note: note?.slice(0, MAX_NOTE_LENGTH),
  };
}

/** A wallet's code, or a bare number. Any other code, such as a web address, names no wallet. */
export function readWalletCode(text: string): WalletCode | undefined {
  const fields: Record<string, string | undefined> = text.startsWith(CODE_START)
    ? Object.fromEntries(new URLSearchParams(text.slice(CODE_START.length)))
    : { to: text };
  const to = recipientAddress.safeParse(fields.to).data;
  return to === undefined ? undefined : { to, ...askedIn(fields) };
}

/** A phone or a wallet number, grouped, and kept in order inside Arabic text. */
export function formatAddress(address: string): string {
  const grouped = address.startsWith('+') ? formatPhone(address) : formatWalletNumber(address);
  return isolateLtr(grouped.replaceAll(' ', '\u00A0'));
}
