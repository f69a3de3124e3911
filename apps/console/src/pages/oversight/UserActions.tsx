import { call } from '@lcs/client/call';
import { personName } from '@lcs/client/format';
import { accountCareRoutes } from '@lcs/contracts/api/accountCare';
import { oversightRoutes, type UserFile } from '@lcs/contracts/api/oversight';
import { staffReason } from '@lcs/contracts/api/staff';
import { LogOut, PenLine, Smartphone, Snowflake } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ReasonButton } from '../../components/ActionButton';
import { TextField } from '../../components/fields';

const { endSessions, moveNumber, correctName } = accountCareRoutes;

/** What takes two operators. */
function Proposals({ user }: Pick<UserFile, 'user'>): ReactNode {
  const { t } = useTranslation();
  const params = { id: user.id };
  const withSecond = (help: string): string => `${help} ${t('identity.secondOperator')}`;
  return (
    <>
      {user.role !== 'operator' && (
        <ActionButton
          route={moveNumber}
          kind="secondary"
          icon={Smartphone}
          label={t('oversight.users.move')}
          summary={withSecond(t('oversight.users.moveHelp'))}
          schema={moveNumber.body}
          initial={{ phone: '', nationalNumber: '', reason: '' }}
          onSubmit={(body) => call(moveNumber, { params, body })}
        >
          {({ field }) => (
            <>
              <TextField type="tel" label={t('oversight.users.newPhone')} {...field('phone')} />
              <TextField
                inputMode="numeric"
                label={t('oversight.nationalNumber')}
                {...field('nationalNumber')}
              />
              <TextField multiline label={t('common.reason')} {...field('reason')} />
            </>
          )}
        </ActionButton>
      )}
      {user.status === 'active' && (
        <ActionButton
          route={correctName}
          kind="secondary"
          icon={PenLine}
          label={t('identity.correctName')}
          summary={withSecond(t('identity.correctNameHelp'))}
          schema={correctName.body}
          initial={{ name: user.name, reason: '' }}
          onSubmit={(body) => call(correctName, { params, body })}
        >
          {({ field }) => (
            <>
              <TextField label={t('common.name')} {...field('name')} />
              <TextField multiline label={t('common.reason')} {...field('reason')} />
            </>
          )}
        </ActionButton>
      )}
    </>
  );
}

export function UserActions({ user, wallet, staffFreezeReason }: UserFile): ReactNode {
  const { t } = useTranslation();
  const [params, name] = [{ id: user.id }, personName(user)];
  const awaitsStaff = staffFreezeReason !== null || wallet.freezes.includes('disputed');
  const change = awaitsStaff ? 'unfreeze' : 'freeze';
  return (
    <div className="row">
      <ReasonButton
        key={change}
        route={oversightRoutes[change]}
        kind={change === 'freeze' ? 'caution' : 'primary'}
        icon={Snowflake}
        label={t(`oversight.users.${change}`)}
        summary={t(`oversight.users.${change}Help`, { name })}
        schema={staffReason}
        onSubmit={(body) => call(oversightRoutes[change], { params, body })}
      />
      <ReasonButton
        route={endSessions}
        icon={LogOut}
        label={t('identity.endSessions')}
        summary={t('identity.endSessionsHelp', { name })}
        schema={staffReason}
        onSubmit={(body) => call(endSessions, { params, body })}
      />
      {user.kycStatus === 'verified' && <Proposals user={user} />}
    </div>
  );
}
