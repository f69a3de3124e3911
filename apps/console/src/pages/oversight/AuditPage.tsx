import { formatWhen, metaLine, personName } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { useRecord } from '@lcs/client/queries';
import { oversightRoutes, type AuditEntry } from '@lcs/contracts/api/oversight';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useSearchParams } from 'wouter';
import { Button } from '../../components/Button';
import { DateFilter, daysAgo, useDays } from '../../components/DateFilter';
import { FactLines, factsText } from '../../components/facts';
import { FilterChips, SelectField } from '../../components/fields';
import { operatorName } from '../../components/people';
import { Table } from '../../components/Table';
import { Code, Note } from '../../components/text';
import { useList } from '../../components/useList';

const USUAL_DAYS = 30;
const KINDS = [undefined, 'changes', 'reads'] as const;
/** A search by name shows a whole page of people. */
const SHOWN_PEOPLE = 3;

/** Each name and reference narrows the log to itself. */
function Concerned({ entry: { people, ref, targetId, isRead } }: { entry: AuditEntry }): ReactNode {
  const { t } = useTranslation();
  const unshown = people.length - SHOWN_PEOPLE;
  const byRecord = `/?targetId=${encodeURIComponent(targetId)}`;
  return (
    <>
      {people.slice(0, SHOWN_PEOPLE).map((person) => (
        <div key={person.id}>
          <Link href={`/?userId=${person.id}`}>
            <bdi className="written">{personName(person)}</bdi>
          </Link>
        </div>
      ))}
      <Note>{unshown > 0 && t('oversight.audit.others', { number: unshown })}</Note>
      {(ref || (people.length === 0 && !isRead)) && (
        <Link href={byRecord}>{ref ? <Code>{ref}</Code> : t('oversight.audit.sameRecord')}</Link>
      )}
    </>
  );
}

export function AuditPage(): ReactNode {
  const { t } = useTranslation();
  // In the address, so that a filtered view can be linked to.
  const [search, setSearch] = useSearchParams();
  const { action, operatorId, targetId, userId } = Object.fromEntries(search);
  const isFiltered = Boolean(action || operatorId || targetId || userId);
  const days = useDays(isFiltered ? {} : { from: daysAgo(USUAL_DAYS) });
  const [only, setOnly] = useState<(typeof KINDS)[number]>();
  const options = (useRecord(oversightRoutes.auditActions).data?.actions ?? [])
    .map(({ action: value, title }) => ({ value, label: inLanguage(title) }))
    .sort((one, other) => one.label.localeCompare(other.label));
  const query = { action: action || undefined, operatorId, targetId, userId, only, ...days.value };
  return (
    <>
      <p className="muted">{t('oversight.audit.help')}</p>
      <div className="row filters">
        <SelectField
          label={t('oversight.audit.action')}
          options={[{ value: '', label: t('common.all') }, ...options]}
          value={action ?? ''}
          onChange={(chosen) => setSearch({ ...Object.fromEntries(search), action: chosen })}
        />
        <DateFilter {...days} />
      </div>
      <div className="row spread">
        <FilterChips
          value={only}
          onChange={setOnly}
          options={KINDS.map((value) => ({
            value,
            label: value ? t(`oversight.audit.${value}`) : t('common.all'),
          }))}
        />
        {isFiltered && (
          <Button kind="secondary" onClick={() => setSearch({})}>
            {t('oversight.audit.clear')}
          </Button>
        )}
      </div>
      <Table
        query={useList(oversightRoutes.auditLog, { query })}
        empty={t('oversight.audit.none')}
        columns={[
          [t('common.when'), ({ createdAt }) => formatWhen(createdAt)],
          [
            t('oversight.audit.operator'),
            ({ operator }) => (
              <Link href={`/?operatorId=${operator.id}`}>
                <bdi className="written">{operatorName(operator)}</bdi>
              </Link>
            ),
          ],
          [
            t('oversight.audit.action'),
            ({ title, isRead }) => (
              <span className={isRead ? undefined : 'strong'}>{inLanguage(title)}</span>
            ),
          ],
          [t('oversight.audit.target'), (entry) => <Concerned entry={entry} />],
          [t('common.details'), ({ facts }) => <FactLines facts={facts} />],
        ]}
        sheet={{
          name: 'audit-log',
          columns: [
            [t('common.when'), ({ createdAt }) => ({ at: createdAt })],
            [t('oversight.audit.operator'), ({ operator }) => operatorName(operator)],
            [t('oversight.audit.action'), ({ title }) => inLanguage(title)],
            [t('common.user'), ({ people }) => metaLine(...people.map(personName))],
            [t('oversight.users.reference'), ({ ref }) => ref],
            [t('common.details'), ({ facts }) => factsText(facts)],
          ],
        }}
      />
    </>
  );
}
