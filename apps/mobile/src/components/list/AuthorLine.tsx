import { personName } from '@lcs/client/format';
import { SIZE } from '@lcs/client/tokens';
import type { Person } from '@lcs/contracts/fields';
import { links } from '@lcs/contracts/links';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Avatar } from '../common/Avatar';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Row, SplitRow, Stack } from '../layout/Stack';

export const AVATAR_SIZE = 36;
/** An avatar and a short name. */
const LEAST_WIDTH = 130;

interface Props {
  author: Person;
  meta: string;
  /** Pills and icon buttons, at the end of the line. */
  children: ReactNode;
}

/** The top of a card that someone wrote. It opens their profile. */
export function AuthorLine({ author, meta, children }: Props): ReactNode {
  const openLink = useOpenLink();
  const name = personName(author);
  return (
    <SplitRow leastWidth={LEAST_WIDTH} end={<Row>{children}</Row>}>
      <Touchable onPress={() => openLink(links.person(author.id))} style={styles.opener}>
        <Row>
          <Avatar name={name} photoUrl={author.photoUrl} size={AVATAR_SIZE} />
          <Stack gap="none" fill>
            <Text variant="label" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption">{meta}</Text>
          </Stack>
        </Row>
      </Touchable>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  opener: { minHeight: SIZE.target, justifyContent: 'center' },
});
