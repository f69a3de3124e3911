import { formatDay } from '@lcs/client/format';
import type { Status } from '@lcs/client/statuses';
import type { TargetType } from '@lcs/contracts/api/content';
import type { Post } from '@lcs/contracts/api/posts';
import type { Person } from '@lcs/contracts/fields';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../context/session';
import { Card } from '../common/Card';
import { Loaded, usableData, type Read } from '../common/Loaded';
import { StatusTag } from '../common/Pill';
import { ReportButton } from '../common/ReportButton';
import { Text } from '../common/Text';
import { VisibilityBanner } from '../common/VisibilityBanner';
import { Screen } from '../layout/Screen';
import { Row } from '../layout/Stack';
import { PersonRow } from '../list/PersonRow';
import { OwnerActions, type Ownership } from './OwnerActions';
import { useLeaveDeleted } from './useLeaveDeleted';

/** A moderation state matters more than the post's own. */
export function shownStatus({ visibility }: Post, status: Status): Status {
  return visibility === 'live' ? status : visibility;
}

export interface PostParts {
  author: Person;
  /** Such as "Seller". */
  authorRole: string;
  status: Status;
  /** Goes above the title. */
  cover?: ReactNode;
  facts: ReactNode;
  /** How its author edits and deletes it, while they can. */
  ownership: Ownership | undefined;
  /** The buttons for this reader, if any. */
  footer?: ReactNode;
}

interface Props<Item> {
  title: string;
  targetType: TargetType;
  query: Read<Item>;
  partsOf: (item: Item, myId: string) => PostParts;
}

/** The detail screen of a job post, a listing or a project. */
export function PostScreen<Item extends Post>({
  title,
  targetType,
  query,
  partsOf,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const myId = useMe().id;
  const item = usableData(query);
  const parts = item && partsOf(item, myId);
  const leave = useLeaveDeleted();
  const own = parts?.ownership;
  const actions =
    parts?.author.id === myId
      ? own && (
          <OwnerActions
            {...own}
            editLink={item?.visibility === 'removed' ? undefined : own.editLink}
            onDelete={() => own.onDelete().then(leave)}
          />
        )
      : item?.visibility === 'live' && <ReportButton targetType={targetType} targetId={item.id} />;
  return (
    <Screen title={title} onRefresh={query.refetch} actions={actions} footer={parts?.footer}>
      <Loaded query={query}>
        {(post) =>
          parts && (
            <>
              {parts.author.id === myId && <VisibilityBanner visibility={post.visibility} />}
              {parts.cover}
              <Row spread>
                <StatusTag status={shownStatus(post, parts.status)} />
                <Text variant="caption">{formatDay(post.createdAt)}</Text>
              </Row>
              <Text variant="heading" selectable>
                {post.title}
              </Text>
              {parts.facts}
              {post.description !== '' && (
                <Card title={t('common.description')} icon={FileText}>
                  <Text selectable>{post.description}</Text>
                </Card>
              )}
              <PersonRow person={parts.author} meta={parts.authorRole} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
