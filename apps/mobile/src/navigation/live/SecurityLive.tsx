import { useEffect, type ReactNode } from 'react';
import { closePinRequest, usePinRequest } from '../../api/security/askPin';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { PinPrompt } from '../../components/identity/PinPrompt';

const dismiss = (): void => closePinRequest(false);

/** Hosts the sheet that `askPin` opens. */
export function SecurityLive(): ReactNode {
  const { request, resolve } = usePinRequest();
  useEffect(() => dismiss, []);
  if (!request) return null;
  return (
    <Sheet visible={resolve !== undefined} title={request.title} onClose={dismiss}>
      {request.message !== undefined && <Text>{request.message}</Text>}
      <PinPrompt
        forAccount
        cancelsReset={request.cancelsReset}
        onLeave={dismiss}
        onSubmit={async (fields) => {
          await request.run(fields);
          // Not `closePinRequest` alone: the action may have signed out, or the sheet moved on.
          resolve?.(true);
          if (usePinRequest.getState().request === request) closePinRequest(true);
        }}
      />
    </Sheet>
  );
}
