import { formatMoney } from '@lcs/client/format';
import { currentLanguage } from '@lcs/client/language';
import type { TFunction } from 'i18next';
import { toString as drawCode } from 'qrcode';
import {
  formatAddress,
  walletCode,
  type WalletCode,
} from '../../components/money/walletCode.model';

const STYLE = `
@page { size: A4; margin: 14mm }
body { margin: 0; font: 20px/1.5 system-ui, sans-serif; color: #1c1917; text-align: center }
main { border: 4px solid #b45309; border-radius: 28px; padding: 28px 24px; break-inside: avoid }
h1 { font-size: 46px; margin: 0; color: #b45309 } h2 { font-size: 32px; margin: 8px 0 0 }
p { margin: 4px 0; overflow-wrap: anywhere } svg { width: 68%; display: block; margin: auto }
.large { font-size: 36px; font-weight: 700 } .muted { color: #57534e }`;

const asText = (text: string): string =>
  text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** A page for a shop's wall. It holds no phone number. */
export async function posterOf(t: TFunction, name: string, code: WalletCode): Promise<string> {
  const language = currentLanguage();
  const line = (kind: string, text: string | undefined): string =>
    text ? `<p class="${kind}" dir="auto">${asText(text)}</p>` : '';
  return `<!doctype html><html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
    <head><meta charset="utf-8"><title>${t('wallet.receive.title')}</title><style>${STYLE}</style></head>
    <body><main><h1>${t('wallet.receive.posterTitle')}</h1><h2 dir="auto">${asText(name)}</h2>
    ${await drawCode(walletCode(code), { type: 'svg' })}
    ${line('large', code.amount ? formatMoney(code.amount) : undefined)}${line('', code.note)}
    ${line('muted', t('wallet.receive.number'))}${line('large', formatAddress(code.to))}
    ${line('muted', t('wallet.receive.posterHelp'))}</main></body></html>`;
}
