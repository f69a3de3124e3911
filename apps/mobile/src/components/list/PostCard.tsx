import { personName } from '@lcs/client/format';
import { SIZE } from '@lcs/client/tokens';
import type { TargetType, Visibility } from '@lcs/contracts/api/content';
import type { Person } from '@lcs/contracts/fields';
import type { ReactNode } from 'react';
import { useMe } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { StatusTag } from '../common/Pill';
import { ReportButton } from '../common/ReportButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Row, Stack } from '../layout/Stack';

interface Props {
  targetType: TargetType;
  post: { id: string; author: Person; visibility: Visibility };
  meta: string;
  children: ReactNode;
}

/** Something a person posted, under a line that opens their profile and can report it. */
export function PostCard({ targetType, post, meta, children }: Props): ReactNode {
  const me = useMe();
  const openLink = useOpenLink();
  const { id, author, visibility } = post;
  const name = personName(author);
  return (
    <Card>
      <Row>
        <Touchable
          onPress={() => openLink(`/people/${author.id}`)}
          style={{ flex: 1, minHeight: SIZE.target, justifyContent: 'center' }}
        >
          <Row>
            <Avatar name={name} size={36} />
            <Stack gap="none" fill>
              <Text variant="label" numberOfLines={1}>
                {name}
              </Text>
              <Text variant="caption">{meta}</Text>
            </Stack>
          </Row>
        </Touchable>
        {visibility !== 'live' && <StatusTag status={visibility} />}
        {author.id !== me.id && <ReportButton targetType={targetType} targetId={id} />}
      </Row>
      {children}
    </Card>
  );
}
