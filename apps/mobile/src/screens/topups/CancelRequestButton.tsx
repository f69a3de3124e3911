import { useIsOnline } from '@lcs/client/queries';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { confirm } from '../../components/common/confirm';
import { toastError } from '../../components/common/toasts';

interface Props {
  id: string;
  /** What cancelling will do. */
  message: string;
  action: Pick<
    UseMutationResult<unknown, Error, { params: { id: string } }>,
    'mutate' | 'isPending'
  >;
}

export function CancelRequestButton({ id, message, action }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  async function cancel(): Promise<void> {
    const question = { title: t('funding.cancelAsk'), message, action: t('funding.cancelYes') };
    if (await confirm({ ...question, danger: true }))
      action.mutate({ params: { id } }, { onError: toastError });
  }
  return (
    <Button
      kind="caution"
      label={t('funding.cancel')}
      busy={action.isPending}
      disabled={!isOnline}
      onPress={cancel}
    />
  );
}
