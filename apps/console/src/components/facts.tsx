import { formatMoney, formatWhen, labelled, metaLine, personName } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import type { Fact } from '@lcs/contracts/api/staff';
import type { ReactNode } from 'react';
import { UserLink } from './people';
import { Facts, Written } from './text';

function wordingOf({ amount, text, phrase, person, at }: Fact): string {
  if (amount !== undefined) return formatMoney(amount);
  if (person) return personName(person);
  if (at) return formatWhen(at);
  return phrase ? inLanguage(phrase) : (text ?? '');
}

function valueOf(fact: Fact): ReactNode {
  return fact.person ? <UserLink person={fact.person} /> : <Written>{wordingOf(fact)}</Written>;
}

/** The server's facts on one line, for an exported cell. */
export function factsText(facts: Fact[]): string {
  return metaLine(...facts.map((fact) => labelled(inLanguage(fact.label), wordingOf(fact))));
}

/** The server's facts, one under another, for a table's cell. */
export function FactLines({ facts }: { facts: Fact[] }): ReactNode {
  return facts.filter(wordingOf).map((fact, index) => (
    <div key={index} className="row detail">
      <span className="muted">{inLanguage(fact.label)}:</span>
      {valueOf(fact)}
    </div>
  ));
}

/** The server's facts side by side, for a dialog. */
export function FactGrid({ facts }: { facts: Fact[] }): ReactNode {
  return <Facts facts={facts.map((fact) => [inLanguage(fact.label), wordingOf(fact)])} />;
}
