import { MAX_PRINTED_ROWS, walletRoutes } from '@lcs/contracts/api/wallet';
import type { Language, Phrase } from '@lcs/contracts/messages/phrase';
import {
  BALANCE_NAMES,
  kindName,
  STANDING_NAMES,
  standingOf,
} from '@lcs/contracts/messages/receipts';
import { Refusal } from '@lcs/contracts/refusal';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import { formatAmount } from '@lcs/contracts/rules/money';
import { formatWalletNumber } from '@lcs/contracts/rules/walletNumber';
import { escape, sumBy } from 'es-toolkit';
import type { Context } from '../../context';
import { findUser } from '../../core/identity/public';
import { idRangeOf, walkReceipts, type Receipt } from '../../core/payments/public';
import { account } from '../../ledger/accounts';
import { periodTotals } from '../../ledger/days';
import { STATEMENT_LIMIT, timeOfDay } from './statement';

const WORDS = {
  title: { en: 'Wallet statement', ar: 'كشف حساب المحفظة' },
  service: { en: 'Citizen Services', ar: 'خدمات المواطن' },
  owner: { en: 'Owner', ar: 'صاحب المحفظة' },
  walletNumber: { en: 'Wallet number', ar: 'رقم المحفظة' },
  from: { en: 'From', ar: 'من' },
  to: { en: 'To', ar: 'إلى' },
  issued: { en: 'Issued', ar: 'تاريخ الإصدار' },
  date: { en: 'Date', ar: 'التاريخ' },
  details: { en: 'Details', ar: 'البيان' },
  ref: { en: 'Reference', ar: 'الرقم المرجعي' },
  moneyIn: { en: 'In', ar: 'وارد' },
  moneyOut: { en: 'Out', ar: 'صادر' },
  balance: { en: 'Balance', ar: 'الرصيد' },
  opening: { en: 'Opening balance', ar: 'الرصيد الافتتاحي' },
  totals: { en: 'Totals', ar: 'المجموع' },
  closing: { en: 'Closing balance', ar: 'الرصيد الختامي' },
  footnote: {
    en: 'Amounts are in Libyan dinars, and times are those of Tripoli.',
    ar: 'المبالغ بالدينار الليبي، والأوقات بتوقيت طرابلس.',
  },
} satisfies Record<string, Phrase>;

const STYLE = `
@page { size: A4; margin: 16mm 14mm }
body { font: 11px/1.6 system-ui, sans-serif; color: #1c1917; margin: 0 }
header { border-bottom: 2px solid #b45309; padding-bottom: 8px }
h1 { font-size: 22px; margin: 0 } h2 { font-size: 14px; margin: 22px 0 6px; break-after: avoid }
header p, dt, small, footer { color: #57534e; margin: 0 }
dl { display: flex; flex-wrap: wrap; gap: 8px 28px } dd { margin: 0; font-weight: 600 }
table { width: 100%; border-collapse: collapse } tr { break-inside: avoid }
th, td { text-align: start; vertical-align: top; padding: 5px 6px; border-bottom: 1px solid #e7d9c2 }
thead th { border-bottom-color: #1c1917 } small { display: block; overflow-wrap: anywhere }
.figure { text-align: end } .figure, .plain { white-space: nowrap } .sum { font-weight: 700 }
footer { margin-top: 18px }`;

/** What a person wrote, as text, and in its own direction. */
const written = (text: string): string => `<bdi>${escape(text)}</bdi>`;
const ltr = (text: string): string => `<bdi dir="ltr">${text}</bdi>`;
const figure = (amount?: number): string =>
  `<td class="figure">${amount === undefined ? '' : ltr(formatAmount(amount))}</td>`;

function rowOf(receipt: Receipt, balance: number, language: Language): string {
  const { createdAt, counterparty, note, ref, change } = receipt;
  const standing = standingOf(receipt);
  const details = [
    kindName(receipt)[language],
    counterparty?.name && written(counterparty.name),
    standing !== 'done' && STANDING_NAMES[standing][language],
  ].filter(Boolean);
  return `<tr><td class="plain">${ltr(`${libyanDay(createdAt)} ${timeOfDay.format(createdAt)}`)}</td>
    <td>${details.join(' · ')}${note ? `<small>${written(note)}</small>` : ''}</td>
    <td class="plain">${ltr(ref)}</td>
    ${figure(change > 0 ? change : undefined)}${figure(change < 0 ? -change : undefined)}${figure(balance)}</tr>`;
}

/** The totals come from the rows that it prints, so the page adds up even while money moves. */
function tableOf(title: Phrase, opening: number, receipts: Receipt[], language: Language): string {
  const heading = (name: keyof typeof WORDS, kind = ''): string =>
    `<th class="${kind}">${WORDS[name][language]}</th>`;
  const sumRow = (name: keyof typeof WORDS, ...figures: (number | undefined)[]): string =>
    `<tr class="sum"><th colspan="3">${WORDS[name][language]}</th>${figures.map(figure).join('')}</tr>`;
  let balance = opening;
  const rows = receipts.map((receipt) => rowOf(receipt, (balance += receipt.change), language));
  const moneyIn = sumBy(receipts, ({ change }) => Math.max(change, 0));
  return `<h2>${title[language]}</h2><table>
    <thead><tr>${heading('date')}${heading('details')}${heading('ref')}
      ${heading('moneyIn', 'figure')}${heading('moneyOut', 'figure')}${heading('balance', 'figure')}</tr></thead>
    <tbody>${sumRow('opening', undefined, undefined, opening)}${rows.join('')}
      ${sumRow('totals', moneyIn, opening + moneyIn - balance, undefined)}
      ${sumRow('closing', undefined, undefined, balance)}</tbody></table>`;
}

export function addPrintedStatements(context: Context): void {
  const { http, db, clock } = context;
  http.handle(
    walletRoutes.printedStatement,
    async ({ viewer, query }) => {
      const { from, to, language } = query;
      const receipts: Receipt[] = [];
      for await (const one of walkReceipts(context, viewer.id, await idRangeOf(db, query), 'asc')) {
        if (receipts.push(one) > MAX_PRINTED_ROWS)
          throw new Refusal('statement_too_long', { limit: MAX_PRINTED_ROWS });
      }
      const table = async (accountId: string, title: Phrase): Promise<string> => {
        const { opening } = await periodTotals(db, accountId, from, to);
        const own = receipts.filter((receipt) => receipt.accountId === accountId);
        return tableOf(title, opening, own, language);
      };
      const owner = await findUser(db, viewer.id);
      const facts: [Phrase, string][] = [
        [WORDS.owner, written(owner.name)],
        [WORDS.walletNumber, ltr(formatWalletNumber(owner.walletNumber))],
        [WORDS.from, ltr(from)],
        [WORDS.to, ltr(to)],
        [WORDS.issued, ltr(libyanDay(clock.now()))],
      ];
      const html = `<!doctype html><html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
        <head><meta charset="utf-8"><title>statement-${from}-${to}</title><style>${STYLE}</style></head>
        <body><header><p>${WORDS.service[language]}</p><h1>${WORDS.title[language]}</h1></header>
        <dl>${facts.map(([name, value]) => `<div><dt>${name[language]}</dt><dd>${value}</dd></div>`).join('')}</dl>
        ${await table(account.balance(viewer.id), BALANCE_NAMES.balance)}
        ${await table(account.gifts(viewer.id), BALANCE_NAMES.giftBalance)}
        <footer>${WORDS.footnote[language]}</footer></body></html>`;
      return { html };
    },
    { limit: STATEMENT_LIMIT, isHeavy: true },
  );
}
