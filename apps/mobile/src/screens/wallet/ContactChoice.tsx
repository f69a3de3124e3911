import { errorText } from '@lcs/client/translations';
import BookUser from 'lucide-react-native/icons/book-user';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/Card';
import { Sheet } from '../../components/common/Sheet';
import { ListRow } from '../../components/list/ListRow';
import { formatAddress } from '../../components/money/walletCode.model';
import { pickContactNumbers } from '../../services/contacts';
import { mobilesAmong } from './wallet.model';

/** Only the one number that is chosen leaves the phone, as if it had been typed. */
export function ContactChoice({ onChoose }: { onChoose: (phone: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [choices, setChoices] = useState<string[]>([]);
  const [isChoosing, setChoosing] = useState(false);
  const [fault, setFault] = useState<string>();
  if (!pickContactNumbers) return null;

  function choose(phone: string): void {
    setChoosing(false);
    onChoose(phone);
  }

  async function pick(): Promise<void> {
    setFault(undefined);
    const numbers = await pickContactNumbers?.();
    if (!numbers) return;
    const mobiles = mobilesAmong(numbers);
    if (mobiles[0] === undefined) return setFault(t('wallet.contacts.noMobile'));
    if (mobiles.length === 1) return choose(mobiles[0]);
    setChoices(mobiles);
    setChoosing(true);
  }

  return (
    <>
      <Button
        kind="secondary"
        icon={BookUser}
        label={t('wallet.contacts.pick')}
        onPress={() => pick().catch((error: unknown) => setFault(errorText(error)))}
      />
      <Banner tone="red" text={fault} />
      <Sheet
        visible={isChoosing}
        title={t('wallet.contacts.which')}
        onClose={() => setChoosing(false)}
      >
        <RowGroup>
          {choices.map((phone) => (
            <ListRow
              key={phone}
              icon={Smartphone}
              title={formatAddress(phone)}
              onPress={() => choose(phone)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
