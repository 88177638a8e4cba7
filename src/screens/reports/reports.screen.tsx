import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {SegmentedControl} from '../../components/forms/SegmentedControl';
import {useSession} from '../../context/session.context';
import {useAppSelector} from '../../store/hooks';
import {ProfitView} from './profit/ProfitView';
import {SpendingView} from './spending/SpendingView';
import {StockView} from './stock/StockView';

const VIEWS = {profit: ProfitView, stock: StockView, spending: SpendingView};
const VIEW_OPTIONS = [
  {value: 'profit', label: 'Profit'},
  {value: 'stock', label: 'Stock'},
  {value: 'spending', label: 'Spending'},
] as const;

export function ReportsScreen() {
  const [viewName, setViewName] = useState<keyof typeof VIEWS>('profit');
  useSalesSyncWhileFocused();

  const ReportView = VIEWS[viewName];
  return (
    <ReportView
      viewSwitch={
        <SegmentedControl
          label="Report"
          options={VIEW_OPTIONS}
          value={viewName}
          onChange={setViewName}
        />
      }
    />
  );
}

/** Pulls the sales when the tab opens, and when the server has stored a changed purchase. */
function useSalesSyncWhileFocused(): void {
  const {syncSales} = useSession();
  const isFocused = useIsFocused();
  const serverItems = useAppSelector(state => state.records.items);
  useEffect(() => {
    if (isFocused) {
      void syncSales();
    }
  }, [isFocused, serverItems, syncSales]);
}
