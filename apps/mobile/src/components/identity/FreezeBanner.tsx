import { formatDuration } from '@lcs/client/format';
import { formatWait } from '@lcs/client/translations';
import { useNow } from '@lcs/client/useNow';
import type { FreezeReason } from '@lcs/contracts/api/security';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshWallet } from '../../api/security/pin';
import { useWallet } from '../../api/wallet/wallet';
import { Banner } from '../common/Banner';
import { secondsLeft } from './pin.view';

interface Props {
  reason: FreezeReason;
  action?: { label: string; onPress: () => unknown };
}

/** Says why the wallet is frozen, and counts down a freeze that ends by itself. */
export function FreezeBanner({ reason, action }: Props): ReactNode {
  const { t } = useTranslation();
  const { data, dataUpdatedAt } = useWallet();
  const waitSec = data?.pinLockSec;
  const left = secondsLeft(waitSec ?? 0, dataUpdatedAt, useNow());
  const isOver = Boolean(waitSec) && left === 0;
  useEffect(() => {
    if (isOver) void refreshWallet();
  }, [isOver]);

  const time = reason === 'wrong_pins' ? formatDuration(left) : formatWait(left);
  return (
    <Banner
      tone="amber"
      icon={Snowflake}
      silent={reason === 'wrong_pins'}
      text={t(`security.frozen.${reason}`, { time })}
      action={action}
    />
  );
}
