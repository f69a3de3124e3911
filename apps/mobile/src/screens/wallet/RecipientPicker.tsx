import { useSchemaForm } from '@lcs/client/form';
import { personName } from '@lcs/client/format';
import { useIsOnline } from '@lcs/client/queries';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { lookUpRecipient, useRecentRecipients, type Recipient } from '../../api/wallet/wallet';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/Card';
import { TextField } from '../../components/forms/TextField';
import { SectionTitle } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/list/ListRow';
import { OfflineBlock } from '../../components/money/OfflineBlock';
import { Scanner } from './Scanner';
import { useStepBack } from './useStepBack';
import { formatAddress } from './wallet.model';

export type RecipientParams = {
  /** An address to look up at once. */
  to?: string;
  by?: 'scan';
};

interface Props extends RecipientParams {
  title: string;
  /** The address last picked, ready to have a digit corrected. */
  previous?: string;
  onPick: (recipient: Recipient) => void;
}

export function RecipientPicker({ title, to, by, previous = '', onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const recent = useRecentRecipients();
  const [isScanning, setScanning] = useState(by === 'scan');
  const form = useSchemaForm({
    schema: walletRoutes.lookUp.body,
    initial: { to: to ?? previous },
    onSubmit: async (body) => onPick(await lookUpRecipient(body.to)),
  });
  const lookUpLinked = useEffectEvent(() => to && form.submit());
  useEffect(() => void lookUpLinked(), []);
  useStepBack(isScanning && by !== 'scan', () => setScanning(false));
  const address = form.field('to');

  function lookUpScanned(scanned: string): void {
    setScanning(false);
    address.onChange(scanned);
    form.submit();
  }

  if (isScanning)
    return (
      <Screen title={t('wallet.scan.open')}>
        <Scanner onFound={lookUpScanned} />
        <Button kind="quiet" label={t('wallet.scan.type')} onPress={() => setScanning(false)} />
      </Screen>
    );
  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t('common.continue')}
          busy={form.isSubmitting}
          disabled={!isOnline}
          onPress={form.submit}
        />
      }
    >
      <OfflineBlock />
      <TextField
        leftToRight
        label={t('wallet.address')}
        placeholder="091 234 5678"
        inputMode="tel"
        autoComplete="off"
        maxLength={40}
        onSubmitEditing={form.submit}
        {...address}
        error={address.error ?? form.error}
      />
      <Button
        kind="secondary"
        icon={ScanLine}
        label={t('wallet.scan.open')}
        onPress={() => setScanning(true)}
      />
      {recent.length > 0 && (
        <>
          <SectionTitle title={t('wallet.recentRecipients')} />
          <RowGroup>
            {recent.map(({ id, name, walletNumber }) => (
              <ListRow
                key={id}
                leading={<Avatar name={name} />}
                title={personName({ name })}
                meta={formatAddress(walletNumber)}
                onPress={() => onPick({ address: walletNumber, name })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
