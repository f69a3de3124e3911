import { call } from '@lcs/client/call';
import { absoluteUrl } from '@lcs/client/connection';
import { formatDate, formatWhen, personName } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { usePages, type PagedQuery } from '@lcs/client/queries';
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
import { FilterChips } from '../../components/fields';
import { UserLink } from '../../components/people';
import { Pill, WaitingCount } from '../../components/Pill';
import { Table } from '../../components/Table';
import { Facts, Written } from '../../components/text';

/** Sooner than the photos' signed URLs run out. */
const REFETCH_MS = 5 * MINUTE_MS;

function useCases(status: VerificationStatus): PagedQuery<VerificationCase> {
  return usePages(verificationRoutes.queue, { query: { status } }, { refetchInterval: REFETCH_MS });
}

export function VerificationBadge(): ReactNode {
  return <WaitingCount queues={[useCases('pending')]} />;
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
          [t('oversight.nationalNumber'), item.nationalNumber],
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
          label={t('common.approve')}
          summary={summary}
          onSubmit={() => call(verificationRoutes.approve, { params })}
        />
      )}
      <ReasonButton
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
      <Table
        query={useCases(status)}
        columns={[
          [t('common.user'), ({ user }) => <UserLink person={user} />],
          [t('oversight.birthDate'), ({ user }) => user.birthDate && formatDate(user.birthDate)],
          [
            t('oversight.nationalNumber'),
            ({ nationalNumber, isNumberTaken }) => (
              <>
                <div>{nationalNumber}</div>
                {isNumberTaken && <Pill tone="red">{t('oversight.verification.taken')}</Pill>}
              </>
            ),
          ],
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
