import { useSchemaForm } from '@lcs/client/form';
import { statementQuery, type StatementQuery } from '@lcs/contracts/api/wallet';
import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shareStatement, statementPage } from '../../api/wallet/wallet';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { Screen } from '../../components/layout/Screen';
import { OnlineSubmit } from '../../components/money/OnlineSubmit';
import { todayInLibya } from '../../components/money/spending.model';
import { printPage, sharePdf } from '../../services/print';
import { PeriodFields } from './PeriodFields';
import { statementPeriods } from './wallet.model';

const SEPARATORS = statementQuery.shape.separator.unwrap().options;
const DECIMAL_EXAMPLES = [
  { value: 'point', label: '12.5' },
  { value: 'comma', label: '12,5' },
];

const FORMATS = {
  pdf: {
    icon: Share,
    make: async (query: StatementQuery) =>
      sharePdf?.(await statementPage(query), `statement-${query.from}-${query.to}.pdf`),
  },
  paper: { icon: Printer, make: (query: StatementQuery) => statementPage(query).then(printPage) },
  sheet: { icon: Download, make: shareStatement },
};
type Format = keyof typeof FORMATS;
const OFFERED: [Format, ...Format[]] = sharePdf ? ['pdf', 'paper', 'sheet'] : ['paper', 'sheet'];

export function StatementScreen(): ReactNode {
  const { t } = useTranslation();
  const [format, setFormat] = useState(OFFERED[0]);
  const form = useSchemaForm({
    schema: statementQuery,
    initial: {
      ...statementPeriods(todayInLibya()).thisMonth,
      separator: 'comma',
      decimal: 'point',
    },
    onSubmit: FORMATS[format].make,
  });

  return (
    <Screen
      title={t('wallet.actions.statement')}
      footer={
        <OnlineSubmit
          form={form}
          icon={FORMATS[format].icon}
          label={t(`wallet.statement.${format}.action`)}
          offlineText={t('wallet.statement.offline')}
        />
      }
    >
      <PeriodFields from={form.field('from')} to={form.field('to')} />
      <ChoiceField
        label={t('wallet.statement.format')}
        hint={t(`wallet.statement.${format}.help`)}
        options={OFFERED.map((value) => ({ value, label: t(`wallet.statement.${value}.name`) }))}
        value={format}
        onChange={setFormat}
      />
      {format === 'sheet' && (
        <>
          <ChoiceField
            label={t('wallet.statement.separator')}
            hint={t('wallet.statement.separatorHelp')}
            options={SEPARATORS.map((value) => ({ value, label: t(`wallet.statement.${value}`) }))}
            {...form.field('separator')}
          />
          <ChoiceField
            label={t('wallet.statement.decimal')}
            hint={t('wallet.statement.decimalHelp')}
            options={DECIMAL_EXAMPLES}
            {...form.field('decimal')}
          />
        </>
      )}
    </Screen>
  );
}
