import { inLanguage } from '@lcs/client/language';
import type { Gift } from '@lcs/contracts/api/gifts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { closeGiftSheet, useGiftSheet, type GiftTarget } from '../../api/gifts/giftSheet';
import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { Stack } from '../../components/layout/Stack';
import { vibrateForGoodNews } from '../../components/money/Celebration';
import { GiftBurst } from './GiftBurst';
import { GiftPicker } from './GiftPicker';

function Giving({ target }: { target: GiftTarget }): ReactNode {
  const { t } = useTranslation();
  const [sent, setSent] = useState<Gift>();

  function celebrate(gift: Gift): void {
    setSent(gift);
    vibrateForGoodNews();
  }

  if (!sent) return <GiftPicker target={target} onSent={celebrate} />;
  const words = { name: target.name, gift: inLanguage(sent.name), earned: sent.earned };
  return (
    <>
      <GiftBurst giftId={sent.id} />
      <Stack gap="xs" role="status" accessibilityLiveRegion="polite">
        <Text variant="heading" centered>
          {t('gifts.delivered')}
        </Text>
        <Text centered>
          {t(sent.earned > 0 ? 'gifts.deliveredCash' : 'gifts.deliveredTo', words)}
        </Text>
      </Stack>
      <Button label={t('common.done')} onPress={closeGiftSheet} />
      <Button kind="quiet" label={t('gifts.another')} onPress={() => setSent(undefined)} />
    </>
  );
}

/** The one gift sheet, which any section opens with `openGiftSheet`. */
export function GiftSheet(): ReactNode {
  const { t } = useTranslation();
  const { target, isOpen } = useGiftSheet();
  if (!target) return null;
  return (
    <Sheet
      visible={isOpen}
      title={t('gifts.sheetTitle', { name: target.name })}
      onClose={closeGiftSheet}
    >
      <Giving key={`${target.toId}/${target.context}`} target={target} />
    </Sheet>
  );
}
