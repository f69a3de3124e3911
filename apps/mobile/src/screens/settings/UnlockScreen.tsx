import { formatDuration } from '@lcs/client/format';
import { SPACE } from '@lcs/client/tokens';
import { formatWait } from '@lcs/client/translations';
import { useNow } from '@lcs/client/useNow';
import { pin } from '@lcs/contracts/fields';
import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { unlock, useSessionLock } from '../../api/identity/lock';
import { Banner } from '../../components/common/Banner';
import { RowGroup } from '../../components/common/Card';
import { confirm } from '../../components/common/confirm';
import { EmergencyCalls } from '../../components/common/EmergencyCalls';
import { DigitBoxes } from '../../components/forms/DigitBoxes';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { askToFreeze } from '../../components/identity/askToFreeze';
import { HelpButton } from '../../components/identity/HelpButton';
import { secondsLeft } from '../../components/identity/pin.view';
import { useDigitsForm } from '../../components/identity/useDigitsForm';
import { WorshipButtons } from '../../components/identity/WorshipButtons';
import { PageTitle } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { Stack } from '../../components/layout/Stack';
import { ListRow } from '../../components/list/ListRow';
import { signOut } from '../../context/session';
import { SosButton } from '../ambulance/public';

const SCHEMA = z.object({ pin });

function PinForm({ cancelsReset }: { cancelsReset: boolean }): ReactNode {
  const { t } = useTranslation();
  const form = useDigitsForm({
    schema: SCHEMA,
    rows: ['pin'],
    onSubmit: (typed) => unlock(typed.pin, cancelsReset),
  });
  return (
    <>
      <DigitBoxes
        label={t(cancelsReset ? 'auth.locked.oldPin' : 'auth.pin')}
        secret
        {...form.row('pin')}
      />
      <SubmitButton
        form={form}
        label={t(cancelsReset ? 'auth.locked.cancelAndOpen' : 'auth.locked.open')}
      />
    </>
  );
}

/** All that a session sees until its PIN is entered. */
export function UnlockScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: lock, dataUpdatedAt, refetch } = useSessionLock();
  const now = useNow();
  const [lockLeft = 0, resetLeft = 0] = [lock?.pinLockSec, lock?.resetWaitSec].map((sec) =>
    secondsLeft(sec ?? 0, dataUpdatedAt, now),
  );
  const isResetWaiting = Boolean(lock?.resetWaitSec);
  const isOwnReset = Boolean(lock?.isOwnReset);
  const hasRunOut =
    (Boolean(lock?.pinLockSec) && lockLeft === 0) || (isResetWaiting && resetLeft === 0);
  useEffect(() => void (hasRunOut && refetch()), [hasRunOut, refetch]);

  async function leave(): Promise<void> {
    const title = t('settings.signOut');
    const question = { title, message: t('auth.locked.leaveReset'), action: title };
    if (!isOwnReset || (await confirm(question))) await signOut();
  }

  return (
    <Screen glow onRefresh={refetch}>
      <Stack style={{ marginTop: SPACE.section }}>
        <PageTitle title={t('auth.locked.title')} caption={t('auth.locked.help')} />
        <Banner
          tone={isOwnReset ? 'blue' : 'amber'}
          text={
            isResetWaiting &&
            t(isOwnReset ? 'auth.locked.ownReset' : 'auth.locked.otherReset', {
              time: formatWait(resetLeft),
            })
          }
        />
        {lock?.pinLock ? (
          <Banner
            tone="red"
            silent={lock.pinLock === 'wrong_pins'}
            text={t(`auth.locked.${lock.pinLock}`, { time: formatDuration(lockLeft) })}
          />
        ) : (
          <PinForm cancelsReset={isResetWaiting} />
        )}
      </Stack>
      <RowGroup>
        {!isOwnReset && (
          <ListRow
            icon={KeyRound}
            title={t('security.forgotPin')}
            onPress={() => navigation.navigate('ResetPin')}
          />
        )}
        <ListRow
          icon={Snowflake}
          tone="red"
          title={t('security.freeze.title')}
          meta={t('auth.locked.freezeHelp')}
          onPress={() => askToFreeze(isResetWaiting && !isOwnReset)}
        />
        <ListRow icon={LogOut} tone="grey" title={t('settings.signOut')} onPress={leave} />
      </RowGroup>
      <SosButton />
      <WorshipButtons />
      <HelpButton topic="pin" />
      <EmergencyCalls />
    </Screen>
  );
}
