import {useQuery} from '@tanstack/react-query';

import {useCatalog} from '../../hooks/useCatalog';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import type {ScanRecord} from '../../models/scans/scan';
import {evaluateScan} from '../../models/verdict/scanVerdict';
import {useAppSelector} from '../../store/hooks';
import {selectSellerLink} from '../../store/profile.slice';
import {selectParameters} from '../../store/records.selectors';
import type {Product} from '../../types/api';

export type ScanResult = ReturnType<typeof useScanResult>;

/** Evaluates a scanned product from the cache alone, so a list makes no request. */
export function useScanResult(scan: ScanRecord, catalogProduct: Product) {
  const navigation = useRootNavigation();
  const {queries} = useCatalog();
  const parameters = useAppSelector(selectParameters);
  const isLinked = useAppSelector(selectSellerLink).status === 'linked';
  const {asin} = catalogProduct;
  const {condition} = scan;
  const {data: detail} = useQuery({
    ...queries.getDetailQuery(asin, condition),
    enabled: false,
  });
  const {data: restriction} = useQuery({
    ...queries.getRestrictionQuery(asin, condition),
    enabled: false,
  });

  const parts = {product: catalogProduct, detail, restriction};

  return {
    ...evaluateScan(scan, parts, parameters),
    detail,
    restriction,
    isRestrictionMissing: isLinked && restriction === undefined,
    openProduct: () =>
      navigation.navigate('ProductDetail', {
        asin,
        catalogProduct,
        condition,
        shelfPrice: scan.shelfPrice ?? undefined,
      }),
  };
}
