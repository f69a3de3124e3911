import { cityName, formatDate, formatMoney, formatWhen, personName } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { usePages, useRecord } from '@lcs/client/queries';
import { oversightRoutes, type UserFile } from '@lcs/contracts/api/oversight';
import { TRANSACTION_NAMES, TRANSACTION_STATUS_NAMES } from '@lcs/contracts/messages/transactions';
import { formatPhone } from '@lcs/contracts/rules/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'wouter';
import { UserLink, VerificationTag } from '../../components/people';
import { StatusTag } from '../../components/Pill';
import { Banner, Loaded } from '../../components/states';
import { Table } from '../../components/Table';
import { Code, Facts, Figures } from '../../components/text';
import { UserActions } from './UserActions';

const FIGURES = ['balance', 'giftBalance', 'spentToday', 'dailyLimit'] as const;

function Summary(file: UserFile): ReactNode {
  const { t } = useTranslation();
  const { user, wallet, staffFreezeReason: reason } = file;
  return (
    <>
      <section className="card stack">
        <div className="row spread">
          <div className="row">
            <h2 className="written">{personName(user)}</h2>
            <StatusTag status={user.status} />
            <VerificationTag kycStatus={user.kycStatus} />
          </div>
          {user.status !== 'deleted' && <UserActions {...file} />}
        </div>
        {wallet.freezes.map((freeze) => (
          <Banner key={freeze} tone="amber">
            {t(`oversight.frozen.${freeze}`, { reason, seconds: wallet.pinLockSec })}
          </Banner>
        ))}
        <Facts
          facts={[
            [t('common.phone'), user.phone && formatPhone(user.phone)],
            [t('oversight.users.walletNumber'), user.walletNumber],
            [t('oversight.users.email'), user.email],
            [t('common.city'), user.city && cityName(user.city)],
            [t('oversight.birthDate'), user.birthDate && formatDate(user.birthDate)],
            [t('oversight.users.joined'), formatDate(user.createdAt)],
          ]}
        />
      </section>
      <Figures
        figures={FIGURES.map((name) => [t(`oversight.users.${name}`), formatMoney(wallet[name])])}
      />
    </>
  );
}

function History({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <h2>{t('oversight.users.history')}</h2>
      <Table
        query={usePages(oversightRoutes.history, { params: { id } })}
        empty={t('oversight.users.noHistory')}
        columns={[
          [t('common.when'), ({ createdAt }) => formatWhen(createdAt)],
          [t('oversight.users.type'), ({ type }) => inLanguage(TRANSACTION_NAMES[type])],
          [
            t('oversight.users.counterparty'),
            ({ counterparty }) => counterparty && <UserLink person={counterparty} />,
          ],
          [t('common.amount'), ({ change }) => formatMoney(change, { signed: true })],
          [
            t('common.status'),
            ({ status }) => (
              <StatusTag status={status} label={inLanguage(TRANSACTION_STATUS_NAMES[status])} />
            ),
          ],
          [t('oversight.users.reference'), ({ ref }) => <Code>{ref}</Code>],
        ]}
      />
    </>
  );
}

export function UserFileView({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <div className="row spread">
        <Link href="/" className="button secondary">
          {t('oversight.users.backToSearch')}
        </Link>
        <Link href={`~/console/audit?userId=${id}`}>{t('oversight.users.staffActions')}</Link>
      </div>
      <Loaded query={useRecord(oversightRoutes.user, { params: { id } })}>
        {(file) => (
          <>
            <Summary {...file} />
            <History id={id} />
          </>
        )}
      </Loaded>
    </>
  );
}
