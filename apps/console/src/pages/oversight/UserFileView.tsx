import { cityName, formatDate, formatMoney, formatWhen, personName } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { usePages, useRecord } from '@lcs/client/queries';
import { oversightRoutes, type UserFile } from '@lcs/contracts/api/oversight';
import { TRANSACTION_NAMES, TRANSACTION_STATUS_NAMES } from '@lcs/contracts/messages/transactions';
import { formatPhone } from '@lcs/contracts/rules/phone';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'wouter';
import { StatusTag } from '../../components/Pill';
import { Banner, Loaded } from '../../components/states';
import { Table } from '../../components/Table';
import { Facts, Figure, UserLink } from './parts';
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
            <h2>{personName(user)}</h2>
            <StatusTag status={user.status} />
            <StatusTag status={user.kycStatus} />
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
            [t('common.phone'), user.phone && isolateLtr(formatPhone(user.phone))],
            [t('oversight.users.walletNumber'), user.walletNumber],
            [t('oversight.users.email'), user.email],
            [t('common.city'), user.city && cityName(user.city)],
            [t('oversight.birthDate'), user.birthDate && formatDate(user.birthDate)],
            [t('oversight.users.joined'), formatDate(user.createdAt)],
          ]}
        />
      </section>
      <div className="figures">
        {FIGURES.map((name) => (
          <Figure
            key={name}
            label={t(`oversight.users.${name}`)}
            value={formatMoney(wallet[name])}
          />
        ))}
      </div>
    </>
  );
}

export function UserFileView({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const params = { id };
  return (
    <>
      <div className="row spread">
        <Link href="/">{t('common.back')}</Link>
        <Link href={`~/console/audit?targetId=${id}`}>{t('oversight.users.staffActions')}</Link>
      </div>
      <Loaded query={useRecord(oversightRoutes.user, { params })}>
        {(file) => <Summary {...file} />}
      </Loaded>
      <h2>{t('oversight.users.history')}</h2>
      <Table
        query={usePages(oversightRoutes.history, { params })}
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
          [t('oversight.users.reference'), ({ ref }) => <bdi>{ref}</bdi>],
        ]}
      />
    </>
  );
}
