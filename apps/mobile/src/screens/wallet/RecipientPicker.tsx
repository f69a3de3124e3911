import { useSchemaForm } from '@lcs/client/form';
import { personName } from '@lcs/client/format';
import { useIsOnline } from '@lcs/client/queries';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { id as personId } from '@lcs/contracts/fields';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { lookUpRecipient, useRecentRecipients, type Recipient } from '../../api/wallet/wallet';
import { Avatar } from '../../components/common/Avatar';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/Card';
import { RowsSkeleton } from '../../components/common/Skeleton';
import { TextField } from '../../components/forms/TextField';
import { SectionTitle } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/list/ListRow';
import { OfflineBlock } from '../../components/money/OfflineBlock';
import { Scanner } from '../../components/money/Scanner';
import {
  askedIn,
  formatAddress,
  readWalletCode,
  type WalletCode,
} from '../../components/money/walletCode.model';
import { ContactChoice } from './ContactChoice';
import { useStepBack } from './useStepBack';

export type RecipientParams = {
  /** An address to look up at once. */
  to?: string;
  by?: 'scan';
  /** In dirhams. */
  amount?: string;
  note?: string;
};

/** Whom to pay, and what their code or link asked for. */
export type Picked = Omit<WalletCode, 'to'> & { recipient: Recipient };

interface Props extends RecipientParams {
  title: string;
  /** The address last picked, ready to have a digit corrected. */
  previous?: string;
  onPick: (picked: Picked) => void;
}

export function RecipientPicker({
  title,
  to,
  by,
  previous = '',
  onPick,
  ...linked
}: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const recent = useRecentRecipients();
  const [isScanning, setScanning] = useState(by === 'scan');
  // What a code asked for holds only while the number is still that code's.
  const code = useRef<WalletCode>(to ? { to, ...askedIn(linked) } : undefined);
  const form = useSchemaForm({
    schema: walletRoutes.lookUp.body,
    initial: { to: to ?? previous },
    async onSubmit(body) {
      const asked = code.current?.to === body.to ? code.current : undefined;
      onPick({ ...asked, recipient: await lookUpRecipient(body.to) });
    },
  });
  const lookUpLinked = useEffectEvent(() => to && form.submit());
  useEffect(() => void lookUpLinked(), []);
  useStepBack(isScanning && by !== 'scan', () => setScanning(false));
  const address = form.field('to');

  function lookUp(found: WalletCode): void {
    code.current = found;
    setScanning(false);
    address.onChange(found.to);
    form.submit();
  }

  const failure = address.error ?? form.error;
  // A person's id is nothing to show, or to correct.
  if (personId.safeParse(to).success)
    return (
      <Screen title={title}>
        {failure ? (
          <Banner
            tone="red"
            text={failure}
            action={{ label: t('common.retry'), onPress: form.submit }}
          />
        ) : (
          <RowsSkeleton />
        )}
      </Screen>
    );
  if (isScanning)
    return (
      <Screen title={t('wallet.scan.open')}>
        <Scanner read={readWalletCode} onFound={lookUp} />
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
        error={failure}
      />
      <Button
        kind="secondary"
        icon={ScanLine}
        label={t('wallet.scan.open')}
        onPress={() => setScanning(true)}
      />
      <ContactChoice onChoose={(phone) => lookUp({ to: phone })} />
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
                onPress={() => onPick({ recipient: { address: walletNumber, name } })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
