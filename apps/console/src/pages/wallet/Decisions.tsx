import { call } from '@lcs/client/call';
import { personName } from '@lcs/client/format';
import { mistakeRoutes, type MistakeCase } from '@lcs/contracts/api/mistakes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton, ReasonButton } from '../../components/ActionButton';
import { Note } from '../../components/text';
import { useOperator } from '../../shell/session';

export function Decisions({ item }: { item: MistakeCase }): ReactNode {
  const { t } = useTranslation();
  const { id, status, amount, sender, recipient, isAwaitingRecipient } = item;
  const operatorId = useOperator()?.id;
  const hasMyApproval = operatorId !== undefined && item.firstOperator?.id === operatorId;
  const parties = { amount, sender: personName(sender), recipient: personName(recipient) };
  const step = status === 'contested' ? 'approve' : 'reverse';
  return (
    <>
      {hasMyApproval && <Note>{t('common.needsColleague')}</Note>}
      {!isAwaitingRecipient && !hasMyApproval && (
        <ConfirmButton
          // A dialog opened to approve must not become the one that moves the money.
          key={step}
          label={t(`wallet.${step}`)}
          summary={t(`wallet.${step}Help`, parties)}
          onSubmit={(body) => call(mistakeRoutes.reverse, { params: { id }, body })}
        />
      )}
      <ReasonButton
        label={t('wallet.dismiss')}
        summary={t('wallet.dismissHelp', parties)}
        schema={mistakeRoutes.dismiss.body}
        onSubmit={(body) => call(mistakeRoutes.dismiss, { params: { id }, body })}
      />
    </>
  );
}
