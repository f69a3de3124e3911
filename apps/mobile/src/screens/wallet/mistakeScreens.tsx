import { formatDay } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import {
  MAX_EXPLANATION_LENGTH,
  MISTAKE_KINDS,
  mistakeRoutes,
  OBJECTION_HOURS,
} from '@lcs/contracts/api/mistakes';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMistakeStep } from '../../api/wallet/mistakes';
import { useReceipt } from '../../api/wallet/wallet';
import { Banner } from '../../components/common/Banner';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { useDraftForm } from '../../hooks/useDraftForm';
import { backTo } from '../../utils/stackActions';
import { TransactionRow } from './TransactionRow';

type Props = StaticScreenProps<{ id: string }>;

/** Which transfer this is about. */
function TheTransfer({ id }: { id: string }): ReactNode {
  const { data: transfer } = useReceipt(id);
  return (
    transfer && <TransactionRow inert transaction={transfer} when={formatDay(transfer.createdAt)} />
  );
}

function useBackToReceipt(id: string): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(backTo('WalletReceipt', { id }));
}

export function ReportMistakeScreen({ route: { params } }: Props): ReactNode {
  const { t } = useTranslation();
  const report = useMistakeStep('report');
  const backToReceipt = useBackToReceipt(params.id);
  const form = useDraftForm(`mistake/${params.id}`, {
    schema: mistakeRoutes.report.body,
    initial: { kind: '', explanation: '' },
    onSubmit: (body) => report.mutateAsync({ params, body }).then(backToReceipt),
  });
  return (
    <Screen
      title={t('wallet.mistake.title')}
      footer={<SubmitButton form={form} label={t('wallet.mistake.sendReport')} />}
    >
      <TheTransfer id={params.id} />
      <Banner text={t('wallet.mistake.reportHelp', { hours: OBJECTION_HOURS })} />
      <ChoiceField
        label={t('wallet.mistake.kind')}
        options={Object.entries(MISTAKE_KINDS).map(([value, name]) => ({
          value,
          label: inLanguage(name),
        }))}
        {...form.field('kind')}
      />
      <TextField
        multiline
        label={t('wallet.mistake.explanation')}
        hint={t('wallet.mistake.staffOnly')}
        maxLength={MAX_EXPLANATION_LENGTH}
        {...form.field('explanation')}
      />
    </Screen>
  );
}

export function ObjectionScreen({ route: { params } }: Props): ReactNode {
  const { t } = useTranslation();
  const object = useMistakeStep('object');
  const backToReceipt = useBackToReceipt(params.id);
  const form = useDraftForm(`objection/${params.id}`, {
    schema: mistakeRoutes.object.body,
    initial: { reason: '' },
    onSubmit: (body) => object.mutateAsync({ params, body }).then(backToReceipt),
  });
  return (
    <Screen
      title={t('wallet.mistake.object')}
      footer={<SubmitButton form={form} label={t('wallet.mistake.sendObjection')} />}
    >
      <TheTransfer id={params.id} />
      <Banner text={t('wallet.mistake.objectHelp')} />
      <TextField
        multiline
        label={t('wallet.mistake.whyYours')}
        hint={t('wallet.mistake.staffOnly')}
        maxLength={MAX_EXPLANATION_LENGTH}
        {...form.field('reason')}
      />
    </Screen>
  );
}
