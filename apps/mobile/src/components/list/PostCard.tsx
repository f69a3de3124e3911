import { SIZE } from '@lcs/client/tokens';
import type { Visibility } from '@lcs/contracts/api/content';
import type { Person } from '@lcs/contracts/fields';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openReport } from '../../api/moderation/reportSheet';
import { useMe } from '../../context/session';
import { IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { Bone, Skeleton } from '../common/Skeleton';
import { VisibilityBanner } from '../common/VisibilityBanner';
import { Row, Stack } from '../layout/Stack';
import { OwnerActions, type Ownership } from '../post/OwnerActions';
import { AuthorLine, AVATAR_SIZE } from './AuthorLine';

interface Props {
  targetType: 'poll' | 'answer' | 'group' | 'event';
  post: { id: string; author: Person; visibility: Visibility };
  meta: string;
  /** How its author edits and deletes it, while they can. */
  ownership: Ownership | undefined;
  /** For someone other than its author who may delete it. */
  isOverseen?: boolean;
  children: ReactNode;
}

/** Something a person posted, which they can edit or delete and anyone else can report. */
export function PostCard({
  targetType,
  post: { id, author, visibility },
  meta,
  ownership,
  isOverseen,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isMine = useMe().id === author.id;
  const editLink = isMine && visibility !== 'removed' ? ownership?.editLink : undefined;
  return (
    <Card>
      <AuthorLine author={author} meta={meta}>
        {(isMine || isOverseen) && ownership && (
          <OwnerActions bare {...ownership} editLink={editLink} />
        )}
        {!isMine && (
          <IconButton
            bare
            ink="muted"
            glyph={Flag}
            label={t('common.report')}
            onPress={() => openReport({ targetType, targetId: id })}
          />
        )}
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
