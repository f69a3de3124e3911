import { formatTime, metaLine, personName } from '@lcs/client/format';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import type { Transaction } from '@lcs/contracts/api/wallet';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '../../components/common/announce';
import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { Stack } from '../../components/layout/Stack';
import { Celebration } from '../../components/money/Celebration';
import { usePrivateMoney } from '../../context/hiddenAmounts';
import { playChime } from '../../services/chime';

/** Long enough to read across a counter, and then the code is free for the next customer. */
const SHOWN_MS = 8 * SECOND_MS;

function Arrival({ payment }: { payment: Transaction }): ReactNode {
  const { t } = useTranslation();
  const money = usePrivateMoney();
  const { amount, counterparty, note, createdAt, ref } = payment;
  const figures = money(amount, { signed: true });
  const from = t('wallet.fromName', { name: personName(counterparty ?? { name: '' }) });
  const speak = useEffectEvent(() => announce(metaLine(figures, from)));
  useEffect(() => {
    speak();
    // A browser plays nothing until its page has been touched.
    playChime().catch(() => undefined);
  }, []);
  return (
    <>
      <Celebration />
      <Stack gap="xs" role="status">
        <Text variant="display" role="none" ink="green" centered>
          {figures}
        </Text>
        <Text variant="heading" role="none" centered>
          {from}
        </Text>
        {note ? <Text centered>{note}</Text> : null}
        <Text variant="caption" centered>
          {metaLine(formatTime(createdAt), ref)}
        </Text>
      </Stack>
    </>
  );
}

interface Props {
  payment: Transaction | undefined;
  onShown: (id: string) => void;
}

/** Shows one payment large, with a sound and a vibration, and then makes way for the next. */
export function ArrivalSheet({ payment, onShown }: Props): ReactNode {
  const { t } = useTranslation();
  // The sheet keeps its content while it slides away.
  const [last, setLast] = useState(payment);
  if (payment && payment.id !== last?.id) setLast(payment);
  const id = payment?.id;
  const close = (): void => void (id && onShown(id));
  const closeInTime = useEffectEvent(close);
  useEffect(() => {
    if (!id) return undefined;
    const timer = setTimeout(() => closeInTime(), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [id]);
  if (!last) return null;
  return (
    <Sheet visible={id !== undefined} title={t('wallet.receive.arrived')} onClose={close}>
      <Arrival key={last.id} payment={last} />
      <Button label={t('common.done')} onPress={close} />
    </Sheet>
  );
}
