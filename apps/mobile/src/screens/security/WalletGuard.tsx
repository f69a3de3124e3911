import type { FreezeReason, Wallet } from '@lcs/contracts/api/security';
import { PIN_MAX_TRIES } from '@lcs/contracts/rules/pin';
import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { askPin } from '../../api/security/askPin';
import { cancelReset } from '../../api/security/pin';
import { Banner } from '../../components/common/Banner';
import { Button, type ButtonProps } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { FreezeBanner } from '../../components/identity/FreezeBanner';
import { RowCard } from '../../components/list/ListRow';

/** How the wallet stands, and beneath each freeze the way out of it. */
export function WalletGuard({ wallet }: { wallet: Wallet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasPin, freezes, triesLeft } = wallet;

  async function keepOldPin(): Promise<void> {
    const title = t('security.reset.cancel');
    const message = t('security.reset.cancelHelp');
    if (await askPin({ title, message, cancelsReset: true, run: cancelReset }))
      toast.success(t('security.reset.cancelled'));
  }

  const waysOut: Partial<Record<FreezeReason, ButtonProps>> = {
    owner: { label: t('security.freeze.lift'), onPress: () => navigation.navigate('Unfreeze') },
    needs_reset: {
      label: t('security.reset.title'),
      onPress: () => navigation.navigate('ResetPin'),
    },
    reset_hold: hasPin
      ? { kind: 'secondary', label: t('security.reset.cancel'), onPress: keepOldPin }
      : undefined,
  };

  if (freezes.length > 0) {
    return (
      <Card>
        {freezes.map((reason) => (
          <Fragment key={reason}>
            <FreezeBanner reason={reason} />
            {waysOut[reason] && <Button {...waysOut[reason]} />}
          </Fragment>
        ))}
      </Card>
    );
  }
  return (
    <RowCard
      icon={hasPin ? ShieldCheck : ShieldAlert}
      tone={hasPin ? 'green' : 'amber'}
      title={t(hasPin ? 'security.protected' : 'security.unprotected')}
      meta={t('security.neverShare')}
      metaLines={0}
    >
      <Banner
        tone="amber"
        text={triesLeft < PIN_MAX_TRIES && t('security.triesLeft', { triesLeft })}
      />
    </RowCard>
  );
}
