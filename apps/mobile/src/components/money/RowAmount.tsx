import type { ReactNode } from 'react';
import { Text } from '../common/Text';

/** Up to `-9 999.5 LYD`, with its direction marks. */
const LONGEST_AT_FULL_SIZE = 14;

/** An amount at the end of a row. A long one is set smaller, to leave room for the name. */
export function RowAmount({ figures, isIn }: { figures: string; isIn?: boolean }): ReactNode {
  return (
    <Text
      variant={figures.length > LONGEST_AT_FULL_SIZE ? 'label' : 'amount'}
      ink={isIn ? 'green' : 'strong'}
    >
      {figures}
    </Text>
  );
}
