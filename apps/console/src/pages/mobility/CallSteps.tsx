import { call } from '@lcs/client/call';
import { personName } from '@lcs/client/format';
import { useAction } from '@lcs/client/queries';
import { errorText } from '@lcs/client/translations';
import { ambulanceRoutes, isAwaited, type DispatchCase } from '@lcs/contracts/api/ambulance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { ConfirmButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { Banner } from '../../components/states';
import { Written } from '../../components/text';
import type { HeldCall } from './board.model';

function NextStep({
  request,
  status,
}: {
  request: DispatchCase;
  status: 'dispatched' | 'arrived';
}): ReactNode {
  const { t } = useTranslation();
  const advance = useAction(ambulanceRoutes.advance, [ambulanceRoutes.board.path]);

  function press(): void {
    // Not `onError`, which is dropped once the row has changed: the very case that must be told.
    advance
      .mutateAsync({ params: { id: request.id }, body: { status } })
      .then(() => toast.success(t(`mobility.recorded.${status}`, { name: personName(request) })))
      .catch((error: unknown) => toast.error(errorText(error)));
  }

  return (
    <Button
      kind={status === 'dispatched' ? 'primary' : 'secondary'}
      busy={advance.isPending}
      onClick={press}
    >
      {t(`mobility.${status}`)}
    </Button>
  );
}

function Confirmed({
  request,
  warning,
  ...action
}: {
  request: DispatchCase;
  label: string;
  warning: string | false;
  onSubmit: () => unknown;
}): ReactNode {
  const summary = (
    <>
      <Written tone="strong">{personName(request)}</Written>
      {warning && <Banner tone="amber">{warning}</Banner>}
    </>
  );
  return <ConfirmButton kind="secondary" summary={summary} {...action} />;
}

export function TakeBack(request: DispatchCase): ReactNode {
  const { t } = useTranslation();
  const { id, status, endedFrom } = request;
  if (status === 'sent' || status === 'cancelled' || (status === 'closed' && !endedFrom))
    return null;
  return (
    <Confirmed
      key={status}
      request={request}
      label={t('mobility.takeBack')}
      warning={t(`mobility.takeBackTo.${status}`)}
      onSubmit={() => call(ambulanceRoutes.takeBack, { params: { id }, body: { status } })}
    />
  );
}

/** Each step has a place of its own, so a second click never lands on the next one. */
export function CallSteps(request: HeldCall): ReactNode {
  const { t } = useTranslation();
  const { id, status, hasLeft } = request;
  if (hasLeft) return <div className="call-steps" />;
  return (
    <div className="call-steps">
      <div>{status === 'sent' && <NextStep request={request} status="dispatched" />}</div>
      <div>{status === 'dispatched' && <NextStep request={request} status="arrived" />}</div>
      <div>
        <TakeBack {...request} />
      </div>
      <div>
        {status === 'cancelled' ? (
          <Confirmed
            key="acknowledge"
            request={request}
            label={t('mobility.acknowledge')}
            warning={t('mobility.acknowledgeHelp')}
            onSubmit={() => call(ambulanceRoutes.acknowledge, { params: { id } })}
          />
        ) : (
          <Confirmed
            request={request}
            label={t('mobility.close')}
            warning={isAwaited(request) && t('mobility.closeUntaken')}
            onSubmit={() =>
              call(ambulanceRoutes.advance, { params: { id }, body: { status: 'closed' } })
            }
          />
        )}
      </div>
    </div>
  );
}
