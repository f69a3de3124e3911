import { inLanguage } from '@lcs/client/language';
import { countedGiftName } from '@lcs/contracts/rules/gifts';
import type { ReactNode } from 'react';
import { useGiftSend } from '../../api/gifts/gifts';
import { Text } from '../common/Text';

/** The name and quantity of a gift that I sent or received. */
export function SentGiftName({ id }: { id: string }): ReactNode {
  const { data: sent } = useGiftSend(id);
  // The space holds the line's height while it loads.
  const name = sent ? inLanguage(countedGiftName(sent.name, sent.quantity)) : '\u00A0';
  return <Text variant="caption">{name}</Text>;
}
