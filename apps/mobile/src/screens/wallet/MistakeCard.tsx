import { personName } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { isUndecided, MISTAKE_KINDS, mistakeRoutes } from '@lcs/contracts/api/mistakes';
import type { Transaction } from '@lcs/contracts/api/wallet';
import { links } from '@lcs/contracts/links';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMistake, useMistakeStep } from '../../api/wallet/mistakes';
import { requestPayment } from '../../api/wallet/payment';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card, Fact } from '../../components/common/Card';
import { confirm } from '../../components/common/confirm';
import { StatusTag } from '../../components/common/Pill';
import { Text } from '../../components/common/Text';
import { toastError } from '../../components/common/toasts';
import { ButtonRow } from '../../components/layout/Stack';
import { RowCard } from '../../components/list/ListRow';
import { useOpenLink } from '../../hooks/useOpenLink';
import { leftToReturn } from './transaction.model';

function WithdrawButton({ transactionId }: { transactionId: string }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useMistakeStep('withdraw');
  const label = t('wallet.mistake.withdraw');
  async function withdraw(): Promise<void> {
    if (await confirm({ title: label, message: t('wallet.mistake.withdrawHelp'), action: label }))
      mutate({ params: { id: transactionId } }, { onError: toastError });
  }
  return <Button kind="secondary" label={label} busy={isPending} onPress={withdraw} />;
}

function ReturnButtons({
  transfer,
  hasObjected,
}: {
  transfer: Transaction;
  hasObjected: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { id, counterparty } = transfer;
  const amount = leftToReturn(transfer);
  const label = t('wallet.mistake.giveBack');
  const facts = [{ label: t('wallet.to'), value: personName(counterparty ?? { name: '' }) }];
  const giveBack = (): Promise<unknown> =>
    requestPayment(
      mistakeRoutes.giveBack,
      { params: { id }, body: { amount } },
      { title: label, amount, facts, action: label },
    ).catch(toastError);
  return (
    <ButtonRow>
      <Button kind={hasObjected ? 'secondary' : 'primary'} label={label} onPress={giveBack} />
      <Button
        kind="secondary"
        label={t('wallet.mistake.giveSome')}
        onPress={() => openLink(links.refund(id))}
      />
    </ButtonRow>
  );
}

/** Where a report on this transfer stands, and what this side can do about it. */
export function MistakeCard({ transfer }: { transfer: Transaction }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { mistake, mayObject } = useMistake(transfer.id).data ?? {};
  const isSender = transfer.change < 0;

  if (mistake === null && isSender && leftToReturn(transfer) > 0)
    return (
      <RowCard
        icon={TriangleAlert}
        tone="amber"
        title={t('wallet.mistake.report')}
        onPress={() => openLink(links.reportMistake(transfer.id))}
      />
    );
  if (!mistake) return null;

  const { kind, objectUntil, dismissalReason, held, heldUntil } = mistake;
  // Which operator has approved is the staff's own matter.
  const status = mistake.status === 'awaiting_approval' ? 'contested' : mistake.status;
  const openStory = isSender ? 'waiting' : mayObject ? 'answer' : 'late';
  const hasObjected = status === 'contested' && !isSender;
  const story = status === 'open' ? openStory : hasObjected ? 'objected' : status;
  return (
    <Card title={t('wallet.mistake.title')} icon={TriangleAlert}>
      <Fact label={inLanguage(MISTAKE_KINDS[kind])} value={<StatusTag status={status} />} />
      <Text>{t(`wallet.mistake.story.${story}`, { until: objectUntil })}</Text>
      <Banner
        tone={isSender ? 'green' : 'amber'}
        icon={Lock}
        text={
          held > 0 &&
          t(`wallet.mistake.${isSender ? 'heldThere' : 'heldHere'}`, { held, until: heldUntil })
        }
      />
      {dismissalReason !== null && <Text ink="strong">{dismissalReason}</Text>}
      {isUndecided(mistake) &&
        (isSender ? (
          <WithdrawButton transactionId={transfer.id} />
        ) : (
          <ReturnButtons transfer={transfer} hasObjected={hasObjected} />
        ))}
      {mayObject && (
        <Button
          kind="secondary"
          label={t('wallet.mistake.object')}
          onPress={() => openLink(links.objectToMistake(transfer.id))}
        />
      )}
    </Card>
  );
}
