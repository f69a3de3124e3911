import { SIZE } from '@lcs/client/tokens';
import type { Visibility } from '@lcs/contracts/api/content';
import type { Person } from '@lcs/contracts/fields';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openReport } from '../../api/moderation/reportSheet';
import { useMe } from '../../context/session';
import { IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { confirm } from '../common/confirm';
import { Bone, Skeleton } from '../common/Skeleton';
import { toastError } from '../common/toasts';
import { VisibilityBanner } from '../common/VisibilityBanner';
import { Row, Stack } from '../layout/Stack';
import { AuthorLine, AVATAR_SIZE } from './AuthorLine';

interface Props {
  targetType: 'poll' | 'answer' | 'group' | 'event';
  post: { id: string; author: Person; visibility: Visibility };
  meta: string;
  /** What its author is asked before `onDelete`. */
  deleteQuestion: { title: string; message?: string };
  onDelete: () => Promise<unknown>;
  children: ReactNode;
}

/** Something a person posted, which they can delete and anyone else can report. */
export function PostCard({
  targetType,
  post: { id, author, visibility },
  meta,
  deleteQuestion,
  onDelete,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isMine = useMe().id === author.id;

  async function askToDelete(): Promise<void> {
    if (await confirm({ ...deleteQuestion, action: t('common.delete'), danger: true }))
      await onDelete().catch(toastError);
  }

  const action = isMine
    ? { glyph: Trash, label: t('common.delete'), onPress: askToDelete }
    : {
        glyph: Flag,
        label: t('common.report'),
        onPress: () => openReport({ targetType, targetId: id }),
      };
  return (
    <Card>
      <AuthorLine author={author} meta={meta}>
        <IconButton bare ink="muted" {...action} />
      </AuthorLine>
      <VisibilityBanner visibility={visibility} />
      {children}
    </Card>
  );
}

export function PostSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card>
        <Row>
          <Bone width={AVATAR_SIZE} height={AVATAR_SIZE} />
          <Stack gap="sm" fill>
            <Bone width="45%" />
            <Bone width="30%" height={12} />
          </Stack>
        </Row>
        <Bone width="80%" height={22} />
        <Bone />
        <Bone width="55%" />
        <Bone height={SIZE.control} />
      </Card>
    </Skeleton>
  );
}
