import { personName } from '@lcs/client/format';
import { i18n } from '@lcs/client/language';
import type { User } from '@lcs/contracts/api/identity';
import { oversightRoutes } from '@lcs/contracts/api/oversight';
import type { Person } from '@lcs/contracts/fields';
import { formatPhone } from '@lcs/contracts/rules/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'wouter';
import { useCan } from '../shell/desks';
import { StatusTag } from './Pill';
import { Code, Note } from './text';

/** The end of an id is its random part. */
const TAG_LENGTH = 4;

/** An operator who never set up a profile in the app has no name. */
export function operatorName({ id, name }: Person): string {
  return name || i18n.t('common.unnamedOperator', { tag: id.slice(-TAG_LENGTH) });
}

/** A deleted account has no number. */
export function Phone({ number }: { number: string | null }): ReactNode {
  return <Code>{number && formatPhone(number)}</Code>;
}

/** A name that opens the user's file, from any page, for the desks that may read it. */
export function UserLink({ person }: { person: Person }): ReactNode {
  const name = <bdi className="written">{personName(person)}</bdi>;
  const canOpen = useCan(oversightRoutes.user);
  return canOpen ? <Link href={`~/console/users/${person.id}`}>{name}</Link> : name;
}

export function VerificationTag({ kycStatus }: Pick<User, 'kycStatus'>): ReactNode {
  const { t } = useTranslation();
  const label = kycStatus === 'pending' ? t('oversight.verification.pending') : undefined;
  return <StatusTag status={kycStatus} label={label} />;
}

export function UserWithPhone({
  person,
}: {
  person: Person & { phone: string | null };
}): ReactNode {
  return (
    <>
      <UserLink person={person} />
      <Note>
        <Phone number={person.phone} />
      </Note>
    </>
  );
}
