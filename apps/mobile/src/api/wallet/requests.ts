import { call } from '@lcs/client/call';
import { refresh, usePages, type PagedQuery } from '@lcs/client/queries';
import { paymentRequestRoutes, type PaymentRequest } from '@lcs/contracts/api/paymentRequests';
import type { BodyOf } from '@lcs/contracts/route';

export type RequestBox = 'received' | 'sent';

export function usePaymentRequests(box: RequestBox): PagedQuery<PaymentRequest> {
  return usePages(paymentRequestRoutes.list, { query: { box } });
}

export async function askForMoney(body: BodyOf<typeof paymentRequestRoutes.create>): Promise<void> {
  await call(paymentRequestRoutes.create, { body }).finally(() => void refresh('/wallet'));
}

/** Cancels a request of mine, or declines someone else's. */
export async function closeRequest({ id, isMine }: PaymentRequest): Promise<void> {
  const route = isMine ? paymentRequestRoutes.cancel : paymentRequestRoutes.decline;
  await call(route, { params: { id } }).finally(() => refresh('/wallet'));
}
