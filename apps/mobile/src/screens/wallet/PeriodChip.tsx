import { useSchemaForm } from '@lcs/client/form';
import { formatDate } from '@lcs/client/format';
import { statementQuery } from '@lcs/contracts/api/wallet';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chips';
import { Sheet } from '../../components/common/Sheet';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { todayInLibya } from '../../components/money/spending.model';
import { PeriodFields } from './PeriodFields';
import { statementPeriods, type DayRange } from './wallet.model';

interface Props {
  value: DayRange | undefined;
  onChange: (period: DayRange | undefined) => void;
}

function PeriodForm({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: statementQuery,
    initial: value ?? statementPeriods(todayInLibya()).thisMonth,
    onSubmit: ({ from, to }) => onChange({ from, to }),
  });
  return (
    <>
      <PeriodFields from={form.field('from')} to={form.field('to')} />
      <SubmitButton form={form} label={t('wallet.dates.show')} />
      {value && (
        <Button kind="quiet" label={t('wallet.dates.any')} onPress={() => onChange(undefined)} />
      )}
    </>
  );
}

/** The history's filter by dates. */
export function PeriodChip({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const days = value && [...new Set([value.from, value.to])];
  return (
    <>
      <Chip
        icon={CalendarRange}
        selected={value !== undefined}
        label={days?.map((day) => formatDate(day, 'D MMM')).join(' – ') ?? t('wallet.dates.title')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t('wallet.dates.title')} onClose={() => setOpen(false)}>
        <PeriodForm
          value={value}
          onChange={(period) => {
            setOpen(false);
            onChange(period);
          }}
        />
      </Sheet>
    </>
  );
}
