import type { PinFields } from '@lcs/contracts/fields';
import { links, type AppLink } from '@lcs/contracts/links';
import { PIN_LENGTH } from '@lcs/contracts/rules/pin';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFingerprint } from '../../api/security/fingerprint';
import { useWallet } from '../../api/wallet/wallet';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { DigitBoxes } from '../forms/DigitBoxes';
import { Stack } from '../layout/Stack';
import { FreezeBanner } from './FreezeBanner';
import { blockingFreeze } from './pin.view';
import { SetPinForm } from './SetPinForm';
import { usePinEntry } from './usePinEntry';

interface Props {
  /** A rejection is shown here, and the boxes are ready for another try. */
  onSubmit: (fields: PinFields) => Promise<void>;
  /** The button's label. */
  action?: string;
  /** Called before opening another screen: the moment to close a sheet. */
  onLeave?: () => void;
  /** For what is not a payment, which a freeze by the owner or by staff does not stop. */
  forAccount?: boolean;
  cancelsReset?: boolean;
}

/** Asks for the PIN or the fingerprint, setting a PIN first when there is none. */
export function PinPrompt({
  onSubmit,
  action,
  onLeave,
  forAccount,
  cancelsReset,
}: Props): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { data: wallet } = useWallet();
  const hasFingerprint = useFingerprint(({ isOn }) => isOn);
  const entry = usePinEntry(onSubmit);
  const freeze = cancelsReset ? undefined : blockingFreeze(wallet, forAccount);
  const offersFingerprint = hasFingerprint && (!freeze || (forAccount && freeze !== 'reset_hold'));
  const offersReset = !freeze || freeze === 'wrong_pins' || freeze === 'needs_reset';

  function leaveFor(path: AppLink): void {
    onLeave?.();
    openLink(path);
  }

  if (wallet?.hasPin === false && !freeze) return <SetPinForm />;
  return (
    <Stack>
      {freeze ? (
        <FreezeBanner reason={freeze} onLeave={onLeave} />
      ) : (
        <DigitBoxes
          label={t('auth.pin')}
          secret
          autoFocus={!hasFingerprint}
          value={entry.pin}
          onChange={entry.type}
          onFilled={entry.sendTyped}
          error={entry.wrongPin}
        />
      )}
      <Banner tone="red" text={entry.failure} />
      {offersFingerprint && entry.pin === '' ? (
        <Button
          icon={FingerprintPattern}
          label={t('security.useFingerprint')}
          busy={entry.isBusy}
          onPress={entry.sendFingerprint}
        />
      ) : (
        !freeze && (
          <Button
            label={action ?? t('common.confirm')}
            busy={entry.isBusy}
            disabled={entry.pin.length < PIN_LENGTH}
            onPress={() => entry.sendTyped(entry.pin)}
          />
        )
      )}
      <Button
        kind="quiet"
        compact
        label={t(offersReset ? 'security.forgotPin' : 'security.openSecurity')}
        disabled={entry.isBusy}
        onPress={() => leaveFor(offersReset ? links.resetPin() : links.security())}
      />
    </Stack>
  );
}
