import type {RootScreenProps} from '../../types/navigation';
import {ColumnEditor} from './components/columns/ColumnEditor';
import {PriceSheetLoader} from './components/PriceSheetLoader';
import {Results} from './components/results/Results';

export function PriceSheetDetailScreen({
  route,
}: RootScreenProps<'PriceSheetDetail'>) {
  return (
    <PriceSheetLoader priceSheetId={route.params.priceSheetId}>
      {priceSheet =>
        priceSheet.status === 'draft' ? (
          <ColumnEditor
            key={priceSheet.worksheetIndex}
            priceSheet={priceSheet}
          />
        ) : (
          <Results priceSheet={priceSheet} />
        )
      }
    </PriceSheetLoader>
  );
}
