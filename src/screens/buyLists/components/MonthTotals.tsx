import dayjs from 'dayjs';
import {useMemo} from 'react';

import {HeaderFigures} from '../../../components/ui/screen/HeaderFigures';
import {useToday} from '../../../hooks/useToday';
import {calculateTotals} from '../../../models/buyLists/totals';
import {formatMoney} from '../../../models/pricing/money';
import {useAppSelector} from '../../../store/hooks';
import {selectCurrency} from '../../../store/profile.slice';
import {
  selectItemsInCurrency,
  selectRecordsLoadStatus,
} from '../../../store/records.selectors';

/** Shows the totals of this month's purchases, in the marketplace's currency. */
export function MonthTotals() {
  const currency = useAppSelector(selectCurrency);
  const loadStatus = useAppSelector(selectRecordsLoadStatus);
  const items = useAppSelector(state => selectItemsInCurrency(state, currency));
  const today = dayjs(useToday());
  const month = today.format('YYYY-MM');
  const totals = useMemo(
    () =>
      calculateTotals(
        items.filter(item => item.purchaseDate.startsWith(month)),
      ),
    [items, month],
  );

  function formatTotal(name: 'cost' | 'profit'): string | undefined {
    if (loadStatus === 'loading') {
      return undefined;
    }
    return formatMoney(loadStatus === 'loaded' ? totals[name] : null, currency);
  }

  return (
    <HeaderFigures
      main={{
        label: `Spent in ${today.format('MMMM')}`,
        value: formatTotal('cost'),
      }}
      others={[{label: 'Projected profit', value: formatTotal('profit')}]}
    />
  );
}
