import {useMutation} from '@tanstack/react-query';

import {useSession} from '../../context/session.context';
import {useShowError} from '../../hooks/useShowError';
import {startSalesImport} from '../../services/sales.service';

/** Returns a list's pull-to-refresh props, which start an import. A live update reports its end. */
export function useImportRefresh() {
  const {apiClient, syncSales} = useSession();
  const request = useMutation({
    mutationFn: () => startSalesImport(apiClient),
    onSuccess: () => syncSales(),
    onError: useShowError(),
  });
  return {refreshing: request.isPending, onRefresh: () => request.mutate()};
}
