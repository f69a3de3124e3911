import { useRecord } from '@lcs/client/queries';
import { supportRoutes } from '@lcs/contracts/api/support';
import { useEffect } from 'react';
import { savedStore } from '../../storage/savedStore';

/** Kept through a sign-out and for as long as the phone is offline, which is when it is needed. */
const useKnownSupport = savedStore<{ phone: string | null }>('device', 'support', { phone: null });

export function useSupportPhone(): string | null {
  const { data } = useRecord(supportRoutes.contact, {}, { persist: false });
  useEffect(() => void (data && useKnownSupport.setState(data)), [data]);
  return useKnownSupport(({ phone }) => phone);
}
