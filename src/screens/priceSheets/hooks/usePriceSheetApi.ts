import {useMutation} from '@tanstack/react-query';
import {useMemo} from 'react';

import {useSession} from '../../../context/session.context';
import {
  createPriceSheetApi,
  type PriceSheetApi,
} from '../../../services/priceSheets.service';

export function usePriceSheetApi(): PriceSheetApi {
  const {apiClient} = useSession();
  return useMemo(() => createPriceSheetApi(apiClient), [apiClient]);
}

/**
 * Returns a mutation that stays pending until the price sheets are refetched,
 * also after a failure, since only the response may have been lost. Mutations
 * with the same `priceSheetId` run in order.
 */
export function usePriceSheetMutation<Result, Variables = void>(
  sendRequest: (api: PriceSheetApi, variables: Variables) => Promise<Result>,
  priceSheetId?: string,
) {
  const {queryClient} = useSession();
  const api = usePriceSheetApi();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(api, variables),
    scope: priceSheetId ? {id: priceSheetId} : undefined,
    onSettled: () =>
      queryClient.invalidateQueries({queryKey: api.listQuery.queryKey}),
  });
}
