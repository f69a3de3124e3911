import { STATUSES, type Status } from '@lcs/client/statuses';
import { SPACE } from '@lcs/client/tokens';
import type { AppLink } from '@lcs/contracts/links';
import type { ReactNode } from 'react';
import { usePrivateMoney } from '../../context/hiddenAmounts';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { Glyph } from '../common/Icon';
import { StatusTag } from '../common/Pill';
import { Text } from '../common/Text';
import { Row } from '../layout/Stack';
import { RowCard } from '../list/ListRow';

interface Props {
  icon: Glyph;
  amount: number;
  meta: string;
  status: Status;
  label?: string;
  path: AppLink;
}

/** A top-up or a cash-out in a list. The amount has a line to itself, so it never breaks. */
export function RequestRow({ icon, amount, meta, path, ...tag }: Props): ReactNode {
  const openLink = useOpenLink();
  const money = usePrivateMoney();
  return (
    <RowCard
      icon={icon}
      tone={STATUSES[tag.status].tone}
      title={money(amount)}
      detail={
        <Row spread wrap gap="none" style={{ columnGap: SPACE.sm, rowGap: SPACE.xs }}>
          <Text variant="caption" style={{ flexShrink: 1 }}>
            {meta}
          </Text>
          <StatusTag {...tag} />
        </Row>
      }
      onPress={() => openLink(path)}
    />
  );
}
