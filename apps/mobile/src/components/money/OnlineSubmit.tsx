import { useIsOnline } from '@lcs/client/queries';
import type { ComponentProps, ReactNode } from 'react';
import { SubmitButton } from '../forms/SubmitButton';
import { OfflineBlock } from './OfflineBlock';

type Props = ComponentProps<typeof SubmitButton> & { offlineText?: string };

/** A form's button that waits for a connection. Being offline is said in place of the last failure. */
export function OnlineSubmit({ form, offlineText, ...button }: Props): ReactNode {
  const isOnline = useIsOnline();
  return (
    <>
      <OfflineBlock text={offlineText} />
      <SubmitButton
        {...button}
        form={isOnline ? form : { ...form, error: undefined }}
        disabled={!isOnline}
      />
    </>
  );
}
