import { formatWhen, metaLine, personName } from '@lcs/client/format';
import { links } from '@lcs/contracts/links';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { discardMessage, retryMessage, takeBack } from '../../api/chats/outbox';
import { openReport } from '../../api/moderation/reportSheet';
import { Banner } from '../../components/common/Banner';
import { Button, type ButtonProps } from '../../components/common/Button';
import { confirm } from '../../components/common/confirm';
import { Sheet, type SheetProps } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { toastError } from '../../components/common/toasts';
import { Photo } from '../../components/media/Photo';
import { useOpenLink } from '../../hooks/useOpenLink';
import { copyText } from '../../services/clipboard';
import type { Line } from './chats.model';

type Props = { roomId: string; line: Line } & Pick<SheetProps, 'visible' | 'onClose'>;

/** One message in full, and what can be done with it. */
export function MessageSheet({ roomId, line, visible, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const height = useWindowDimensions().height / 2;
  const { id, sender, text, image, failure, isMine, isQueued } = line;

  async function askToTakeBack(): Promise<void> {
    const title = t('chats.takeBack');
    if (await confirm({ title, message: t('chats.takeBackHelp'), action: title, danger: true }))
      await takeBack(roomId, id, line.key).catch(toastError);
  }

  const action = (label: string, kind: ButtonProps['kind'], act: () => void): ReactNode => (
    <Button
      label={label}
      kind={kind}
      onPress={() => {
        onClose();
        act();
      }}
    />
  );

  return (
    <Sheet visible={visible} onClose={onClose} title={personName(sender)}>
      {image && (
        <Photo url={image.url} label={t('chats.photo')} contentFit="contain" style={{ height }} />
      )}
      {text !== '' && (
        <Text selectable ink="strong">
          {text}
        </Text>
      )}
      <Text variant="caption">
        {metaLine(formatWhen(line.createdAt), isQueued && !failure && t('chats.pending'))}
      </Text>
      {failure !== undefined && (
        <>
          <Banner tone="red" text={t('chats.notSent', { reason: failure })} />
          {action(t('common.retry'), 'primary', () => retryMessage(id))}
        </>
      )}
      {text !== '' && action(t('chats.copy'), 'secondary', () => void copyText(text))}
      {isQueued && action(t('common.delete'), 'caution', () => discardMessage(id))}
      {isMine &&
        !isQueued &&
        !line.giftId &&
        action(t('chats.takeBack'), 'caution', () => void askToTakeBack())}
      {!isMine && (
        <>
          {action(t('chats.profile'), 'secondary', () => openLink(links.person(sender.id)))}
          {action(t('common.report'), 'caution', () =>
            openReport({ targetType: 'message', targetId: id }),
          )}
        </>
      )}
    </Sheet>
  );
}
