import { cityName, formatMoney, formatWhen } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { usePages } from '@lcs/client/queries';
import { oversightRoutes, type AuditEntry } from '@lcs/contracts/api/oversight';
import { TARGET_NAMES } from '@lcs/contracts/messages/moderation';
import type { Phrase } from '@lcs/contracts/messages/phrase';
import type { CityId } from '@lcs/contracts/rules/cities';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useSearchParams } from 'wouter';
import { Button } from '../../components/Button';
import { SelectField } from '../../components/fields';
import { operatorName, UserLink } from '../../components/people';
import { Table } from '../../components/Table';
import { Code, Written } from '../../components/text';
import { ACTION_NAMES, ANSWER_NAMES, DETAIL_NAMES, UNSHOWN_DETAILS } from './auditNames';

/** The end of an id is its random part. */
const SHOWN_ID_LENGTH = 8;
const MONEY_DETAILS = ['amount', 'price'];
/** Actions whose target is an account. */
const ON_ACCOUNTS = /^(user|verification|wallet)\./;

function nameIn(names: Record<string, Phrase>, code: string): string {
  return names[code] ? inLanguage(names[code]) : code;
}

function shortId(id: string): string {
  return id.slice(-SHOWN_ID_LENGTH);
}

function wordingOf(name: string, value: unknown): string {
  if (typeof value === 'number' && MONEY_DETAILS.includes(name)) return formatMoney(value);
  // A name or an address, in both languages.
  if (typeof value === 'object') return Object.values(value ?? {}).join('\n');
  const text = String(value);
  if (typeof value === 'boolean') return nameIn(ANSWER_NAMES, text);
  if (name === 'city') return cityName(text as CityId);
  return name === 'targetType' ? nameIn(TARGET_NAMES, text) : text;
}

function Details({ action, targetId, details }: AuditEntry): ReactNode {
  const all = ON_ACCOUNTS.test(action) ? { userId: targetId, ...details } : details;
  return Object.entries(all)
    .filter(([name, value]) => !UNSHOWN_DETAILS.includes(name) && value !== null && value !== '')
    .map(([name, value]) => (
      <div key={name} className="row detail">
        <span className="muted">{nameIn(DETAIL_NAMES, name)}:</span>
        {name === 'userId' ? (
          <UserLink person={{ id: String(value), name: shortId(String(value)) }} />
        ) : (
          <Written>{wordingOf(name, value)}</Written>
        )}
      </div>
    ));
}

export function AuditPage(): ReactNode {
  const { t } = useTranslation();
  // In the address, so that a filtered view can be linked to.
  const [search, setSearch] = useSearchParams();
  const { action, operatorId, targetId } = Object.fromEntries(search);
  const options = Object.entries(ACTION_NAMES).map(([value, name]) => ({
    value,
    label: inLanguage(name),
  }));
  const isFiltered = Boolean(action || operatorId || targetId);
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
        {isFiltered && (
          <Button kind="secondary" onClick={() => setSearch({})}>
            {t('oversight.audit.clear')}
          </Button>
        )}
      </div>
      <Table
        query={usePages(oversightRoutes.auditLog, {
          query: { action: action || undefined, operatorId, targetId },
        })}
        empty={t(`oversight.audit.${isFiltered ? 'none' : 'noneYet'}`)}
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
          [t('oversight.audit.action'), (entry) => nameIn(ACTION_NAMES, entry.action)],
          [
            t('oversight.audit.target'),
            (entry) => (
              <Link
                href={`/?targetId=${encodeURIComponent(entry.targetId)}`}
                title={entry.targetId}
              >
                <Code>{shortId(entry.targetId)}</Code>
              </Link>
            ),
          ],
          [t('common.details'), (entry) => <Details {...entry} />],
        ]}
      />
    </>
  );
}
