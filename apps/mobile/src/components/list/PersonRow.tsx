import { personName } from '@lcs/client/format';
import type { Person } from '@lcs/contracts/fields';
import { links } from '@lcs/contracts/links';
import type { ReactNode } from 'react';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Avatar } from '../common/Avatar';
import { RowCard, type RowProps } from './ListRow';

/** A person's card, which opens their profile. */
export function PersonRow({
  person,
  meta,
  trailing,
}: { person: Person } & Pick<RowProps, 'meta' | 'trailing'>): ReactNode {
  const openLink = useOpenLink();
  const name = personName(person);
  return (
    <RowCard
      leading={<Avatar name={name} photoUrl={person.photoUrl} />}
      title={name}
      meta={meta}
      trailing={trailing}
      onPress={() => openLink(links.person(person.id))}
    />
  );
}
