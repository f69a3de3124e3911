import { links } from '@lcs/contracts/links';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Button, type ButtonProps } from '../common/Button';

/** Not part of the link, so that no link from outside can put words into someone's box. */
const openings = new Map<string, string | undefined>();

/** The words with which the chat that is now opening with this person should start. */
export function takeOpening(userId: string): string | undefined {
  const opening = openings.get(userId);
  openings.delete(userId);
  return opening;
}

/** Opens the private chat with one person, with any `opening` ready to send. */
export function ChatButton({
  userId,
  opening,
  ...button
}: Omit<ButtonProps, 'onPress'> & { userId: string; opening?: string }): ReactNode {
  const openLink = useOpenLink();
  function open(): void {
    openings.set(userId, opening);
    openLink(links.chatWith(userId));
  }
  return <Button icon={MessageCircle} onPress={open} {...button} />;
}
