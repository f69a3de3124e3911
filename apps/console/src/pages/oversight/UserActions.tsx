import { call } from '@lcs/client/call';
import { personName } from '@lcs/client/format';
import { oversightRoutes, type UserFile } from '@lcs/contracts/api/oversight';
import { staffReason } from '@lcs/contracts/api/staff';
import { Smartphone, Snowflake } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ReasonButton } from '../../components/ActionButton';
import { TextField } from '../../components/fields';

export function UserActions({ user, staffFreezeReason }: UserFile): ReactNode {
  const { t } = useTranslation();
  const params = { id: user.id };
  const change = staffFreezeReason === null ? 'freeze' : 'unfreeze';
  return (
    <div className="row">
      <ReasonButton
        key={change}
        kind={change === 'freeze' ? 'caution' : 'primary'}
        icon={Snowflake}
        label={t(`oversight.users.${change}`)}
        summary={t(`oversight.users.${change}Help`, { name: personName(user) })}
        schema={staffReason}
        onSubmit={(body) => call(oversightRoutes[change], { params, body })}
      />
      {user.kycStatus === 'verified' && user.role !== 'operator' && (
        <ActionButton
          kind="secondary"
          icon={Smartphone}
          label={t('oversight.users.move')}
          summary={t('oversight.users.moveHelp')}
          schema={oversightRoutes.moveNumber.body}
          initial={{ phone: '', nationalNumber: '', reason: '' }}
          onSubmit={(body) => call(oversightRoutes.moveNumber, { params, body })}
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
    </div>
  );
}
