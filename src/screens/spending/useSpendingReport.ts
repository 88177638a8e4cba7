import {createSelector} from '@reduxjs/toolkit';
import dayjs from 'dayjs';
import {useMemo, useState} from 'react';

import {
  buildSpendingReport,
  findClosestScope,
  type ReportScope,
  splitByYear,
} from '../../models/buyLists/spending';
import {useAppSelector} from '../../store/hooks';
import {selectCurrency} from '../../store/profile.slice';
import {
  selectHasPulledLists,
  selectItemsInCurrency,
} from '../../store/records.selectors';
import type {RootState} from '../../store/store';

/** Empty until every item is on the phone, so that no partial year is exported. */
const selectAnnualPurchases = createSelector(
  [
    (state: RootState) =>
      state.records.itemLoadStatus === 'loaded' && selectHasPulledLists(state),
    (state: RootState) => selectItemsInCurrency(state, 'USD'),
    (state: RootState) => selectItemsInCurrency(state, 'CAD'),
  ],
  (isLoaded, usdItems, cadItems) =>
    isLoaded
      ? [...splitByYear(usdItems, 'USD'), ...splitByYear(cadItems, 'CAD')]
      : [],
);

/** `scopes` are those with purchases. `report` is undefined if there are none. */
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
