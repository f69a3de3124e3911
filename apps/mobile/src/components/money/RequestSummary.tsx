import type { Status } from '@lcs/client/statuses';
import type { ReactNode } from 'react';
import { StatusTag } from '../common/Pill';
import { Row, Stack } from '../layout/Stack';
import { BigAmount } from './BigAmount';

interface Props {
  amount: number;
  status: Status;
  label?: string;
}

/** The head of a top-up or a cash-out: how much, and how it stands. */
export function RequestSummary({ amount, ...tag }: Props): ReactNode {
  return (
    <Stack gap="sm">
      <BigAmount amount={amount} />
      <Row style={{ justifyContent: 'center' }}>
        <StatusTag {...tag} />
      </Row>
    </Stack>
  );
}
