import {createSelector} from '@reduxjs/toolkit';
import dayjs from 'dayjs';
import {useMemo, useState} from 'react';

import {
  buildSpendingReport,
  findClosestScope,
  type ReportScope,
  splitByScope,
} from '../../../models/buyLists/spending';
import {useAppSelector} from '../../../store/hooks';
import {selectCurrency} from '../../../store/profile.slice';
import {
  selectItems,
  selectLists,
  selectRecordsLoadStatus,
} from '../../../store/records.selectors';

/**
 * Selects the purchases of each year and currency. There are none until every
 * item is on the phone, so that no partial year is exported.
 */
const selectAnnualPurchases = createSelector(
  [selectRecordsLoadStatus, selectLists, selectItems],
  (loadStatus, lists, items) =>
    loadStatus === 'loaded' ? splitByScope(lists, items) : [],
);

/** Returns the `scopes` that have purchases and, if there is one, the chosen scope's `report`. */
export function useSpendingReport() {
  const currency = useAppSelector(selectCurrency);
  const scopes = useAppSelector(selectAnnualPurchases);
  const [preferredScope, setPreferredScope] = useState<ReportScope>({
    year: dayjs().format('YYYY'),
    currency,
  });
  const purchases = findClosestScope(scopes, preferredScope);
  const report = useMemo(
    () => purchases && buildSpendingReport(purchases),
    [purchases],
  );

  return {report, scopes, setPreferredScope};
}
