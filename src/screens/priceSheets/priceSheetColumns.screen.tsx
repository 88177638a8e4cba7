import type {RootScreenProps} from '../../types/navigation';
import {ColumnEditor} from './components/columns/ColumnEditor';
import {PriceSheetLoader} from './components/PriceSheetLoader';

/** Corrects the columns of a price sheet that has been started. */
export function PriceSheetColumnsScreen({
  navigation,
  route,
}: RootScreenProps<'PriceSheetColumns'>) {
  return (
    <PriceSheetLoader priceSheetId={route.params.priceSheetId}>
      {priceSheet => (
        <ColumnEditor priceSheet={priceSheet} onStarted={navigation.goBack} />
      )}
    </PriceSheetLoader>
  );
}
