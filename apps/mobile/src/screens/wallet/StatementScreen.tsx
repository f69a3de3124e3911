import { useSchemaForm } from '@lcs/client/form';
import { serverNow } from '@lcs/client/serverClock';
import { statementQuery } from '@lcs/contracts/api/wallet';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shareStatement } from '../../api/wallet/wallet';
import { Text } from '../../components/common/Text';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { DateField } from '../../components/forms/DateField';
import { Screen } from '../../components/layout/Screen';
import { OnlineSubmit } from './OnlineSubmit';
import { statementPeriods } from './wallet.model';

const SEPARATORS = statementQuery.shape.separator.unwrap().options;
const DECIMAL_EXAMPLES = [
  { value: 'point', label: '12.5' },
  { value: 'comma', label: '12,5' },
];

export function StatementScreen(): ReactNode {
  const { t } = useTranslation();
  const [now] = useState(() => new Date(serverNow()));
  const periods = statementPeriods(libyanDay(now));
  const names = Object.keys(periods) as (keyof typeof periods)[];
  const form = useSchemaForm({
    schema: statementQuery,
    initial: { ...periods.thisMonth, separator: 'comma', decimal: 'point' },
    onSubmit: shareStatement,
  });
  // In January two periods are the same days, so the chip that was tapped is remembered.
  const [tapped, setTapped] = useState<keyof typeof periods>('thisMonth');
  const isAsTapped =
    periods[tapped].from === form.values.from && periods[tapped].to === form.values.to;

  return (
    <Screen
      title={t('wallet.actions.statement')}
      footer={
        <OnlineSubmit
          form={form}
          icon={Download}
          label={t('wallet.statement.download')}
          offlineText={t('wallet.statement.offline')}
        />
      }
    >
      <Text>{t('wallet.statement.help')}</Text>
      <ChoiceField
        label={t('wallet.statement.period')}
        options={names.map((value) => ({ value, label: t(`wallet.statement.${value}`) }))}
        value={isAsTapped ? tapped : undefined}
        onChange={(name = tapped) => {
          setTapped(name);
          form.reset({ ...form.values, ...periods[name] });
        }}
      />
      <DateField label={t('wallet.statement.from')} max={now} {...form.field('from')} />
      <DateField label={t('wallet.statement.to')} max={now} {...form.field('to')} />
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
    </Screen>
  );
}
