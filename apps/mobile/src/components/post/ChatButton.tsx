import { links } from '@lcs/contracts/links';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Button, type ButtonProps } from '../common/Button';

/** Opens the private chat with one person. */
export function ChatButton({
  userId,
  ...button
}: Omit<ButtonProps, 'onPress'> & { userId: string }): ReactNode {
  const openLink = useOpenLink();
  return (
    <Button icon={MessageCircle} onPress={() => openLink(links.chatWith(userId))} {...button} />
  );
}
