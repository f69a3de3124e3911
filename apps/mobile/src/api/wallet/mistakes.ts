import { useAction, useRecord, type Action, type ReadOptions } from '@lcs/client/queries';
import { mistakeRoutes } from '@lcs/contracts/api/mistakes';
import type { ReplyOf } from '@lcs/contracts/route';
import type { UseQueryResult } from '@tanstack/react-query';

export function useMistake(
  id: string,
  options?: ReadOptions,
): UseQueryResult<ReplyOf<typeof mistakeRoutes.find>> {
  return useRecord(mistakeRoutes.find, { params: { id } }, options);
}

export function useMistakeStep<Step extends 'report' | 'withdraw' | 'object'>(
  step: Step,
): Action<(typeof mistakeRoutes)[Step]> {
  return useAction(mistakeRoutes[step], ['/wallet']);
}
