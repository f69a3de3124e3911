import type { AuditEntry } from '@lcs/contracts/api/oversight';
import { phrase, type Fact } from '@lcs/contracts/api/staff';
import { AUDIT_AREAS } from '@lcs/contracts/audit/index';
import type { DetailName } from '@lcs/contracts/audit/names';
import { id, type Person } from '@lcs/contracts/fields';
import type { Phrase } from '@lcs/contracts/messages/phrase';
import type { Desk } from '@lcs/contracts/rules/desks';
import { compact } from 'es-toolkit';
import { sql, type Selectable } from 'kysely';
import type { Context } from '../../context';
import type { FoundRecord } from '../../core/oversight/public';
import type { Db, Tables } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';

export type AuditRow = Selectable<Tables['auditLog']>;

const DETAIL_NAMES = new Map(AUDIT_AREAS.flatMap(({ details }) => Object.entries(details)));
const [YES, NO] = [
  { en: 'Yes', ar: 'نعم' },
  { en: 'No', ar: 'لا' },
];
const APPROVAL_STEPS = {
  propose: { en: 'Proposed', ar: 'اقتراح' },
  approve: { en: 'Approved', ar: 'موافقة' },
  reject: { en: 'Sent back', ar: 'إرجاع' },
};

interface NamedAction {
  title: Phrase;
  desks: readonly Desk[];
}

/** Every action that has a name: the steps of each kind of approval, and each area's own. */
export function namedActions({ approvalKinds }: Context): Map<string, NamedAction> {
  const named = new Map<string, NamedAction>();
  for (const { name, title, desk } of approvalKinds)
    for (const [step, { en, ar }] of Object.entries(APPROVAL_STEPS))
      named.set(`${name}.${step}`, {
        title: { en: `${en}: ${title.en}`, ar: `${ar}: ${title.ar}` },
        desks: [desk],
      });
  for (const { actions, desks } of AUDIT_AREAS)
    for (const [action, title] of Object.entries(actions)) named.set(action, { title, desks });
  return named;
}

function onlyIds(values: unknown[]): string[] {
  return compact(values.map((value) => id.safeParse(value).data));
}

export async function peopleById(db: Db, userIds: unknown[]): Promise<Map<string, Person>> {
  const people = await db
    .selectFrom('users')
    .select(['id', 'name'])
    .where(sql<boolean>`id = any(${onlyIds(userIds)}::uuid[])`)
    .execute();
  return new Map(people.map((person) => [person.id, person]));
}

function factOf({ shownAs, values, ...label }: DetailName, value: unknown, person?: Person): Fact {
  if (shownAs === 'person') return { label, person };
  if (shownAs === 'money' && typeof value === 'number') return { label, amount: value };
  if (typeof value === 'boolean') return { label, phrase: value ? YES : NO };
  const worded = phrase.safeParse(values?.[String(value)] ?? value).data;
  return worded ? { label, phrase: worded } : { label, text: String(value) };
}

/** Puts names, amounts and references in place of the ids that the log holds. */
export async function describeEntries(
  context: Context,
  rows: AuditRow[],
): Promise<WithDates<AuditEntry>[]> {
  if (rows.length === 0) return [];
  const { db, recordFinders } = context;
  const subjects = await db
    .selectFrom('auditSubjects')
    .selectAll()
    .where(
      'entryId',
      'in',
      rows.map((row) => row.id),
    )
    .execute();
  const approvals = await db
    .selectFrom('approvals')
    .select(['id', 'facts'])
    .where(sql<boolean>`id = any(${onlyIds(rows.map((row) => row.details.approvalId))}::uuid[])`)
    .execute();
  const people = await peopleById(db, [
    ...subjects.map(({ userId }) => userId),
    ...rows.flatMap(({ operatorId, details }) => [operatorId, ...Object.values(details)]),
  ]);
  const wanted = { ref: '', typed: '', ids: onlyIds(rows.map((row) => row.targetId)) };
  const records = new Map<string, FoundRecord>();
  for (const finder of wanted.ids.length > 0 ? recordFinders : [])
    for (const record of await finder.find(db, wanted)) records.set(record.id, record);
  const actions = namedActions(context);

  return rows.map((row) => {
    const concerned = subjects.filter(({ entryId }) => entryId === row.id);
    const isConcerned = (person?: Person): boolean =>
      concerned.some(({ userId }) => userId === person?.id);
    const own = Object.entries(row.details).flatMap(([key, value]) => {
      const name = DETAIL_NAMES.get(key);
      return name && value !== null && value !== ''
        ? factOf(name, value, people.get(String(value)))
        : [];
    });
    const proposed = approvals.find((approval) => approval.id === row.details.approvalId);
    const record = records.get(row.targetId);
    const named: Fact[] = record?.name ? [{ label: record.title, text: record.name }] : [];
    return {
      ...row,
      title: actions.get(row.action)?.title ?? { ar: row.action, en: row.action },
      operator: people.get(row.operatorId) ?? { id: row.operatorId, name: '' },
      ref: record?.ref ?? null,
      people: compact(concerned.map(({ userId }) => people.get(userId))),
      facts: [...(proposed?.facts ?? named), ...own].filter(({ person }) => !isConcerned(person)),
    };
  });
}
