import type { Binding } from '@lcs/client/form';
import { serverNow } from '@lcs/client/serverClock';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { DateField } from '../../components/forms/DateField';
import { statementPeriods } from './wallet.model';

type PeriodName = keyof ReturnType<typeof statementPeriods>;

/** The usual periods, which take one tap, over a first and a last day. */
export function PeriodFields({ from, to }: Record<'from' | 'to', Binding<string>>): ReactNode {
  const { t } = useTranslation();
  const [now] = useState(() => new Date(serverNow()));
  const periods = statementPeriods(libyanDay(now));
  const names = Object.keys(periods) as PeriodName[];
  // In January two periods are the same days, so the chip that was tapped is remembered.
  const [tapped, setTapped] = useState<PeriodName>('thisMonth');
  const matching = [tapped, ...names].find(
    (name) => periods[name].from === from.value && periods[name].to === to.value,
  );
  return (
    <>
      <ChoiceField
        label={t('wallet.statement.period')}
        options={names.map((value) => ({ value, label: t(`wallet.statement.${value}`) }))}
        value={matching}
        onChange={(name = tapped) => {
          setTapped(name);
          from.onChange(periods[name].from);
          to.onChange(periods[name].to);
        }}
      />
      <DateField label={t('wallet.statement.from')} max={now} {...from} />
      <DateField label={t('wallet.statement.to')} max={now} {...to} />
    </>
  );
}
