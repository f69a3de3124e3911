import { personName } from '@lcs/client/format';
import type { Video } from '@lcs/contracts/api/videos';
import { links } from '@lcs/contracts/links';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { openReport } from '../../api/moderation/reportSheet';
import { blockPerson } from '../../api/people/blocks';
import { dropVideos } from '../../api/videos/cache';
import { allowComments, deleteVideo } from '../../api/videos/ownVideos';
import { RowGroup } from '../../components/common/Card';
import { confirm } from '../../components/common/confirm';
import { Sheet } from '../../components/common/Sheet';
import { toastError } from '../../components/common/toasts';
import { ListRow, SwitchRow } from '../../components/list/ListRow';
import { usePreferences } from '../../context/preferences';
import { useMe } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';

interface Props {
  video: Video;
  visible: boolean;
  onClose: () => void;
}

/** What else can be done with a video: one's own is managed, another's reported. */
export function VideoMenu({ video, visible, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const dataSaver = usePreferences((preferences) => preferences.dataSaver);
  const isMine = useMe().id === video.authorId;
  const isDown = video.status === 'hidden' || video.status === 'removed';

  const closing = (act: () => unknown) => (): void => {
    onClose();
    Promise.resolve(act()).catch(toastError);
  };

  async function remove(): Promise<void> {
    const question = { title: t('videos.deleteTitle'), message: t('videos.deleteHelp') };
    if (!(await confirm({ ...question, action: t('common.delete'), danger: true }))) return;
    await deleteVideo(video.id);
    toast.success(t('videos.deleted'));
  }

  async function block(): Promise<void> {
    if (await blockPerson(video.author)) dropVideos(({ authorId }) => authorId === video.authorId);
  }

  return (
    <Sheet visible={visible} title={t('videos.options')} onClose={onClose}>
      <RowGroup>
        <SwitchRow
          icon={Gauge}
          tone="teal"
          title={t('videos.dataSaver')}
          meta={t('videos.dataSaverHelp')}
          value={dataSaver}
          onChange={(value) => usePreferences.setState({ dataSaver: value })}
        />
        {isMine && video.status !== 'failed' && (
          <SwitchRow
            icon={MessageCircle}
            tone="blue"
            title={t('videos.comments.allow')}
            value={video.allowsComments}
            onChange={(value) => void allowComments(video.id, value).catch(toastError)}
          />
        )}
        {isMine && isDown && (
          <ListRow
            icon={Scale}
            tone="purple"
            title={t('videos.seeDecision')}
            onPress={closing(() => openLink(links.decisions()))}
          />
        )}
        {isMine && (
          <ListRow icon={Trash} tone="red" title={t('videos.delete')} onPress={closing(remove)} />
        )}
        {!isMine && (
          <ListRow
            icon={Flag}
            tone="amber"
            title={t('common.report')}
            onPress={closing(() => openReport({ targetType: 'video', targetId: video.id }))}
          />
        )}
        {!isMine && (
          <ListRow
            icon={Ban}
            tone="red"
            title={t('videos.block', { name: personName(video.author) })}
            onPress={closing(block)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
