import { formatDuration } from '@lcs/client/format';
import { formatWait } from '@lcs/client/translations';
import { useNow } from '@lcs/client/useNow';
import type { FreezeReason } from '@lcs/contracts/api/security';
import { links } from '@lcs/contracts/links';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshWallet } from '../../api/security/pin';
import { useWallet } from '../../api/wallet/wallet';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Banner } from '../common/Banner';
import { secondsLeft } from './pin.view';

interface Props {
  reason: FreezeReason;
  action?: { label: string; onPress: () => unknown };
  /** Called before Help opens: the moment to close a sheet. */
  onLeave?: () => void;
}

/** Says why the wallet is frozen, and counts down a freeze that ends by itself. */
export function FreezeBanner({ reason, action, onLeave }: Props): ReactNode {
  const { t } = useTranslation();
  const { data, dataUpdatedAt } = useWallet();
  const waitSec = data?.pinLockSec;
  const left = secondsLeft(waitSec ?? 0, dataUpdatedAt, useNow());
  const isOver = Boolean(waitSec) && left === 0;
  useEffect(() => {
    if (isOver) void refreshWallet();
  }, [isOver]);

  const openLink = useOpenLink();
  const help = {
    label: t('help.title'),
    onPress() {
      onLeave?.();
      openLink(links.help({ topic: 'frozen' }));
    },
  };
  const why = reason === 'reset_hold' && data?.hasPin === false ? 'first_pin' : reason;
  const time = reason === 'wrong_pins' ? formatDuration(left) : formatWait(left);
  return (
    <Banner
      tone="amber"
      icon={Snowflake}
      silent={reason === 'wrong_pins'}
      text={t(`security.frozen.${why}`, { time })}
      action={action ?? help}
    />
  );
}
