import { useIsOnline } from '@lcs/client/queries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelRequest, type RequestRoutes } from '../../api/funding/requests';
import { Button } from '../common/Button';
import { confirm } from '../common/confirm';
import { toastError } from '../common/toasts';

interface Props {
  routes: RequestRoutes;
  id: string;
  /** What cancelling will do. */
  message: string;
}

export function CancelRequestButton({ routes, id, message }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const action = useCancelRequest(routes);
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
