import { formatDate, formatMoney } from '@lcs/client/format';
import { inLanguage, useLanguage } from '@lcs/client/language';
import type { Tone } from '@lcs/client/tokens';
import type { Volume } from '@lcs/contracts/api/oversight';
import { TRANSACTION_TYPES, type TransactionType } from '@lcs/contracts/api/wallet';
import { TRANSACTION_NAMES } from '@lcs/contracts/messages/transactions';
import { formatAmount } from '@lcs/contracts/rules/money';
import type { ReactNode } from 'react';
import { Bar, BarChart, CartesianGrid, Legend, Tooltip, XAxis, YAxis } from 'recharts';

/** There are more types than tones, so some are only a share of their tone, mixed with the ink. */
const TONES: Record<TransactionType, [Tone, share?: number]> = {
  topup: ['green'],
  transfer: ['blue'],
  gift: ['accent'],
  cashout: ['red'],
  reversal: ['grey'],
  share_buy: ['purple'],
  share_release: ['purple', 0.45],
  share_refund: ['grey', 0.45],
  correction: ['amber'],
  float: ['green', 0.45],
  pickup: ['red', 0.45],
  bank: ['amber', 0.45],
};
const TICK = { fill: 'var(--muted)', fontSize: 12 };
const TOOLTIP = { background: 'var(--card)', borderColor: 'var(--outline)', borderRadius: 12 };

interface Props {
  volume: Volume;
  measure: 'amount' | 'count';
  title: string;
}

/** A bar for each day, stacked by type of transaction. */
export function VolumeChart({ volume: { days, totals }, measure, title }: Props): ReactNode {
  const isRtl = useLanguage() === 'ar';
  const direction = isRtl ? 'rtl' : 'ltr';
  const rows = days.map((day) => ({
    day,
    ...Object.fromEntries(
      totals.filter((total) => total.day === day).map((total) => [total.type, total[measure]]),
    ),
  }));
  const types = TRANSACTION_TYPES.filter((type) => totals.some((total) => total.type === type));
  return (
    <section className="card stack">
      <h2>{title}</h2>
      {/* The library places its labels for left-to-right, so the axes are mirrored instead. */}
      <div dir="ltr">
        <BarChart responsive title={title} data={rows} style={{ width: '100%', height: 280 }}>
          <CartesianGrid vertical={false} stroke="var(--outline)" />
          <XAxis
            dataKey="day"
            reversed={isRtl}
            tick={TICK}
            minTickGap={24}
            tickFormatter={(day: string) => formatDate(day, 'D/M')}
          />
          <YAxis
            width="auto"
            orientation={isRtl ? 'right' : 'left'}
            tick={TICK}
            allowDecimals={false}
            tickFormatter={measure === 'amount' ? formatAmount : String}
          />
          <Tooltip
            cursor={{ fill: 'var(--raised)' }}
            contentStyle={{ ...TOOLTIP, direction }}
            labelFormatter={(day) => formatDate(String(day))}
            formatter={(value) => (measure === 'amount' ? formatMoney(Number(value)) : value)}
          />
          <Legend iconType="circle" labelStyle={{ color: 'var(--body)' }} />
          {types.map((type) => {
            const [tone, share = 1] = TONES[type];
            return (
              <Bar
                key={type}
                dataKey={type}
                name={inLanguage(TRANSACTION_NAMES[type])}
                stackId="day"
                maxBarSize={48}
                fill={`color-mix(in srgb, var(--${tone}) ${share * 100}%, var(--strong))`}
              />
            );
          })}
        </BarChart>
      </div>
    </section>
  );
}
