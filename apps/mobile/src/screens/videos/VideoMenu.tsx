import type { Video } from '@lcs/contracts/api/videos';
import { links } from '@lcs/contracts/links';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { deleteVideo } from '../../api/videos/ownVideos';
import { setSaved, useChoice } from '../../api/videos/reactions';
import { RowGroup } from '../../components/common/Card';
import { confirm } from '../../components/common/confirm';
import { Sheet } from '../../components/common/Sheet';
import { toastError } from '../../components/common/toasts';
import { ListRow, SwitchRow } from '../../components/list/ListRow';
import { useMe } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { DataSaverRow } from './DataSaverRow';
import { ViewerRows } from './ViewerRows';

interface Props {
  video: Video;
  visible: boolean;
  onClose: () => void;
}

/** What else can be done with a video: one's own is managed, another's reported. */
export function VideoMenu({ video, visible, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const isSaved = useChoice('save', video.id, video.isSaved).isOn;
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

  return (
    <Sheet visible={visible} title={t('videos.options')} onClose={onClose}>
      <RowGroup>
        <DataSaverRow />
        {video.status === 'live' && (
          <SwitchRow
            icon={Bookmark}
            tone="accent"
            title={t('videos.saveForLater')}
            value={isSaved}
            onChange={(isOn) => setSaved(video, isOn)}
          />
        )}
        {isMine && video.status !== 'failed' && (
          <ListRow
            icon={Pencil}
            tone="blue"
            title={t('videos.edit')}
            onPress={closing(() => openLink(links.editVideo(video.id)))}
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
      </RowGroup>
      {!isMine && <ViewerRows video={video} closing={closing} />}
    </Sheet>
  );
}
