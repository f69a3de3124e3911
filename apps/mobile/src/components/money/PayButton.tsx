import { links } from '@lcs/contracts/links';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Button, IconButton } from '../common/Button';

interface Props {
  userId: string;
  /** What it is for, ready in the transfer's note. */
  note?: string;
  iconOnly?: boolean;
}

/** Starts a transfer to a person whose phone number the payer never learns. */
export function PayButton({ userId, note, iconOnly }: Props): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const label = t('wallet.payThem');
  const open = (): void => openLink(links.transfer({ to: userId, note }));
  return iconOnly ? (
    <IconButton glyph={Banknote} label={label} onPress={open} />
  ) : (
    <Button kind="secondary" icon={Banknote} label={label} onPress={open} />
  );
}
