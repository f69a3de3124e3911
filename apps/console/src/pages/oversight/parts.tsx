import { personName } from '@lcs/client/format';
import type { Person } from '@lcs/contracts/fields';
import type { ReactNode } from 'react';
import { Link } from 'wouter';

/** A name that opens the user's file, from any page. */
export function UserLink({ person }: { person: Person }): ReactNode {
  return (
    <Link href={`~/console/users/${person.id}`}>
      <bdi>{personName(person)}</bdi>
    </Link>
  );
}

/** Labelled values side by side. One that is missing is left out. */
export function Facts({ facts }: { facts: [label: string, value: ReactNode][] }): ReactNode {
  return (
    <div className="tiles">
      {facts.map(
        ([label, value]) =>
          value && (
            <div key={label}>
              <div className="muted">{label}</div>
              <strong style={{ overflowWrap: 'anywhere' }}>{value}</strong>
            </div>
          ),
      )}
    </div>
  );
}

export function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <div className="card">
      <div className="muted">{label}</div>
      <strong style={{ fontSize: 20 }}>{value}</strong>
    </div>
  );
}
