import { cityName, personName } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { VIDEO_TOPICS, type Video } from '@lcs/contracts/api/videos';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { openReport } from '../../api/moderation/reportSheet';
import { blockPerson } from '../../api/people/blocks';
import { dismissVideo, muteCreator, type Undo } from '../../api/videos/steering';
import { RowGroup } from '../../components/common/Card';
import { toastError } from '../../components/common/toasts';
import { ListRow } from '../../components/list/ListRow';

interface Props {
  video: Video;
  /** Makes an act close the menu first, and show its own failure. */
  closing: (act: () => unknown) => () => void;
}

/** What a viewer can do about someone else's video. */
export function ViewerRows({ video, closing }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, authorId, author, reason, topic, city } = video;
  const name = personName(author);

  const withUndo = (done: string, act: () => Promise<Undo>): (() => void) =>
    closing(async () => {
      const undo = await act();
      const shown = toast.success(done, {
        action: {
          label: t('videos.undo'),
          onClick() {
            toast.dismiss(shown);
            undo().catch(toastError);
          },
        },
      });
    });

  return (
    <RowGroup>
      {reason && (
        <ListRow
          icon={Sparkles}
          tone="purple"
          title={t('videos.why')}
          meta={t(`videos.reasons.${reason}`, {
            name,
            topic: inLanguage(VIDEO_TOPICS[topic]),
            city: city ? cityName(city) : '',
          })}
        />
      )}
      <ListRow
        icon={EyeOff}
        tone="grey"
        title={t('videos.notInterested')}
        onPress={withUndo(t('videos.dismissed'), () => dismissVideo(id))}
      />
      <ListRow
        icon={UserMinus}
        tone="grey"
        title={t('videos.muteCreator', { name })}
        onPress={withUndo(t('videos.mutedCreator', { name }), () => muteCreator(authorId))}
      />
      <ListRow
        icon={Flag}
        tone="amber"
        title={t('common.report')}
        onPress={closing(() => openReport({ targetType: 'video', targetId: id }))}
      />
      <ListRow
        icon={Ban}
        tone="red"
        title={t('videos.block', { name })}
        onPress={closing(() => blockPerson(author))}
      />
    </RowGroup>
  );
}
