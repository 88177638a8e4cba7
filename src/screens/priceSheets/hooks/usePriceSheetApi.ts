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
 * A mutation that stays pending until the list of sheets is refetched. That
 * happens after a failure too, since only the response may have been lost.
 */
export function usePriceSheetMutation<Result, Variables = void>(
  sendRequest: (api: PriceSheetApi, variables: Variables) => Promise<Result>,
) {
  const {queryClient} = useSession();
  const api = usePriceSheetApi();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(api, variables),
    onSettled: () =>
      queryClient.invalidateQueries({queryKey: api.listQuery.queryKey}),
  });
}
