import { personName } from '@lcs/client/format';
import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWithheldComments } from '../../../api/videos/comments';
import { Button } from '../../../components/common/Button';
import { RowGroup } from '../../../components/common/Card';
import { ReportButton } from '../../../components/common/ReportButton';
import { ListRow } from '../../../components/list/ListRow';

/** For a video's author: comments that a block took off it, shown only when asked for. */
export function Withheld({ videoId }: { videoId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: comments = [], hasNextPage, fetchNextPage } = useWithheldComments(videoId);
  const [isOpen, setOpen] = useState(false);
  if (comments.length === 0) return null;
  return (
    <>
      <RowGroup>
        <ListRow
          icon={Ban}
          tone="grey"
          title={t('videos.comments.withheld')}
          meta={t('videos.comments.withheldHelp')}
          onPress={() => setOpen(!isOpen)}
        />
        {isOpen &&
          comments.map(({ id, author, text }) => (
            <ListRow
              key={id}
              title={personName(author)}
              meta={text}
              metaLines={0}
              trailing={<ReportButton targetType="comment" targetId={id} />}
            />
          ))}
      </RowGroup>
      {isOpen && hasNextPage && (
        <Button compact kind="quiet" label={t('common.more')} onPress={() => fetchNextPage()} />
      )}
    </>
  );
}
