import type { Binding } from '@lcs/client/form';
import { serverNow } from '@lcs/client/serverClock';
import type { DayRange } from '@lcs/contracts/api/staff';
import { day } from '@lcs/contracts/fields';
import { DAY_MS, libyanDay } from '@lcs/contracts/rules/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { TextField } from './fields';

export function daysAgo(count: number): string {
  return libyanDay(new Date(serverNow() - count * DAY_MS));
}

export function useDays(initial: DayRange = {}): Binding<DayRange> {
  const [value, onChange] = useState(initial);
  return { value, onChange };
}

/** A year that is half typed, such as 0020, is kept on show and is no filter yet. */
function DayField({
  value,
  onChange,
  ...field
}: Binding<string | undefined> & { label: string }): ReactNode {
  const [typed, setTyped] = useState('');
  return (
    <TextField
      type="date"
      {...field}
      value={value ?? (day.safeParse(typed).success ? '' : typed)}
      onChange={(text) => {
        setTyped(text);
        onChange(day.safeParse(text).data);
      }}
    />
  );
}

/** The first and last day of a list, by the calendar in Libya. */
export function DateFilter({ value, onChange }: Binding<DayRange>): ReactNode {
  const { t } = useTranslation();
  const { from, to } = value;
  return (
    <div className="row filters dates">
      <DayField
        label={t('common.from')}
        value={from}
        onChange={(chosen) => onChange({ from: chosen, to })}
      />
      <DayField
        label={t('common.to')}
        value={to}
        onChange={(chosen) => onChange({ from, to: chosen })}
      />
      <Button kind="secondary" onClick={() => onChange({ from: daysAgo(0), to: daysAgo(0) })}>
        {t('common.today')}
      </Button>
      {(from || to) && (
        <Button kind="secondary" onClick={() => onChange({})}>
          {t('common.anyDate')}
        </Button>
      )}
      {from && to && from > to && <small role="alert">{t('common.datesSwapped')}</small>}
    </div>
  );
}
