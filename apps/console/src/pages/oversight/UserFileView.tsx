import { cityName, formatDate, formatMoney, personName } from '@lcs/client/format';
import { useRecord } from '@lcs/client/queries';
import { oversightRoutes, type UserFile } from '@lcs/contracts/api/oversight';
import { formatPhone } from '@lcs/contracts/rules/phone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'wouter';
import { RowId } from '../../components/ActionDialog';
import { FilterChips } from '../../components/fields';
import { VerificationTag } from '../../components/people';
import { StatusTag } from '../../components/Pill';
import { Banner, Loaded } from '../../components/states';
import { REREAD_MS } from '../../components/Table';
import { Facts, Figures } from '../../components/text';
import { useCan } from '../../shell/desks';
import { useOperator } from '../../shell/session';
import { History } from './History';
import { Notes } from './Notes';
import { Timeline } from './Timeline';
import { UserActions } from './UserActions';

const VIEWS = ['timeline', 'history'] as const;
const FIGURES = ['balance', 'giftBalance', 'spentToday', 'dailyLimit'] as const;

function Summary(file: UserFile): ReactNode {
  const { t } = useTranslation();
  const canAct = useCan(oversightRoutes.freeze);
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
          {canAct && user.status !== 'deleted' && <UserActions {...file} />}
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

function Records({ id, isDeleted }: { id: string; isDeleted: boolean }): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('timeline');
  // Notes, alerts and colleagues' decisions are not for the person whom they are about.
  if (useOperator()?.id === id) return <History id={id} />;
  return (
    <>
      <Notes id={id} canAdd={!isDeleted} />
      <div className="tabs">
        <FilterChips
          value={view}
          onChange={setView}
          options={VIEWS.map((value) => ({ value, label: t(`oversight.users.${value}`) }))}
        />
      </div>
      {view === 'timeline' ? <Timeline id={id} /> : <History id={id} />}
    </>
  );
}

export function UserFileView({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const file = useRecord(oversightRoutes.user, { params: { id } }, { refetchInterval: REREAD_MS });
  return (
    <>
      <div className="row spread">
        <Link href="/" className="button secondary">
          {t('oversight.users.backToSearch')}
        </Link>
        {useCan(oversightRoutes.auditLog) && (
          <Link href={`~/console/audit?userId=${id}`}>{t('oversight.users.staffActions')}</Link>
        )}
      </div>
      <Loaded query={file}>
        {(loaded) => (
          <>
            <RowId value={id}>
              <Summary {...loaded} />
            </RowId>
            <Records id={id} isDeleted={loaded.user.status === 'deleted'} />
          </>
        )}
      </Loaded>
    </>
  );
}
