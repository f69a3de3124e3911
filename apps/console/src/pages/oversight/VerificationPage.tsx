import { call } from '@lcs/client/call';
import { absoluteUrl } from '@lcs/client/connection';
import { formatDate, formatWhen, personName } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { STATUSES } from '@lcs/client/statuses';
import {
  VERIFICATION_STATUSES,
  verificationRoutes,
  type VerificationCase,
  type VerificationStatus,
} from '@lcs/contracts/api/verification';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton, ReasonButton } from '../../components/ActionButton';
import { DateFilter, useDays } from '../../components/DateFilter';
import { FilterChips } from '../../components/fields';
import { UserLink } from '../../components/people';
import { Pill, WaitingCount } from '../../components/Pill';
import { Table } from '../../components/Table';
import { Facts, Written } from '../../components/text';
import { useList } from '../../components/useList';

/** Sooner than the photos' signed URLs run out. */
const REFETCH_MS = 5 * MINUTE_MS;

export function VerificationBadge(): ReactNode {
  return <WaitingCount queues={[useList(verificationRoutes.waiting, { query: { limit: 1 } })]} />;
}

/** Each opens at full size in a tab of its own. */
function Photos({ item }: { item: VerificationCase }): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="photos">
      {(['document', 'selfie'] as const).map((kind) => {
        const url = item[`${kind}Url`];
        return (
          url && (
            <a key={kind} href={absoluteUrl(url)} target="_blank" rel="noreferrer">
              <img
                src={absoluteUrl(url)}
                alt={t(`oversight.verification.${kind}`)}
                loading="lazy"
              />
            </a>
          )
        );
      })}
    </div>
  );
}

function NationalNumber({ item }: { item: VerificationCase }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <div>{item.nationalNumber}</div>
      {item.isNumberTaken && <Pill tone="red">{t('oversight.verification.taken')}</Pill>}
      {item.isYearDifferent && <Pill tone="amber">{t('identity.yearDiffers')}</Pill>}
    </>
  );
}

function Decisions({ item }: { item: VerificationCase }): ReactNode {
  const { t } = useTranslation();
  const params = { id: item.id };
  const name = personName(item.user);
  const summary = (
    <>
      <Photos item={item} />
      <Facts
        facts={[
          [t('common.name'), name],
          [t('oversight.nationalNumber'), <NationalNumber key="number" item={item} />],
          [t('oversight.birthDate'), item.user.birthDate && formatDate(item.user.birthDate)],
        ]}
      />
      <p>{t('oversight.verification.approve')}</p>
    </>
  );
  return (
    <>
      {!item.isNumberTaken && (
        <ConfirmButton
          recordId={item.user.id}
          label={t('common.approve')}
          summary={summary}
          onSubmit={() => call(verificationRoutes.approve, { params })}
        />
      )}
      <ReasonButton
        recordId={item.user.id}
        label={t('common.reject')}
        summary={t('oversight.verification.reject', { name })}
        schema={verificationRoutes.reject.body}
        onSubmit={(body) => call(verificationRoutes.reject, { params, body })}
      />
    </>
  );
}

export function VerificationPage(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<VerificationStatus>('pending');
  const days = useDays();
  const cases = useList(
    verificationRoutes.queue,
    { query: { status, ...days.value } },
    { refetchInterval: REFETCH_MS },
  );
  return (
    <>
      <FilterChips
        value={status}
        onChange={setStatus}
        options={VERIFICATION_STATUSES.map((value) => ({
          value,
          label: inLanguage(STATUSES[value]),
        }))}
      />
      <DateFilter {...days} />
      <Table
        query={cases}
        columns={[
          [t('common.user'), ({ user }) => <UserLink person={user} />],
          [t('oversight.birthDate'), ({ user }) => user.birthDate && formatDate(user.birthDate)],
          [t('oversight.nationalNumber'), (item) => <NationalNumber item={item} />],
          status === 'rejected'
            ? [t('common.reason'), ({ reason }) => <Written>{reason}</Written>]
            : [t('oversight.verification.photos'), (item) => <Photos item={item} />],
          [t('common.when'), ({ createdAt }) => formatWhen(createdAt)],
        ]}
        actions={status === 'pending' ? (item) => <Decisions item={item} /> : undefined}
      />
    </>
  );
}
