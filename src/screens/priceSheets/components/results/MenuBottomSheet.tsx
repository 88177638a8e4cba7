import {useState} from 'react';

import {BottomSheet} from '../../../../components/bottomSheet/BottomSheet';
import {GroupedCard} from '../../../../components/ui/GroupedCard';
import {ListRow} from '../../../../components/ui/ListRow';
import {useRootNavigation} from '../../../../hooks/useRootNavigation';
import type {PriceSheet} from '../../../../types/api';
import {joinDetails} from '../../../../utils/text';
import {getColumnName} from '../../priceSheetText';
import {DeleteConfirmation} from '../DeleteConfirmation';
import {SupplierBottomSheet} from '../SupplierBottomSheet';

interface MenuBottomSheetProps {
  priceSheet: PriceSheet;
  onClose: () => void;
}

export function MenuBottomSheet({priceSheet, onClose}: MenuBottomSheetProps) {
  const navigation = useRootNavigation();
  const [step, setStep] = useState<'menu' | 'supplier' | 'delete'>('menu');
  const {id: priceSheetId, headers, columnMapping} = priceSheet;

  function openColumns(): void {
    onClose();
    navigation.navigate('PriceSheetColumns', {priceSheetId});
  }

  if (step === 'supplier') {
    return <SupplierBottomSheet priceSheet={priceSheet} onSaved={onClose} />;
  }
  if (step === 'delete') {
    return <DeleteConfirmation priceSheet={priceSheet} />;
  }
  return (
    <BottomSheet
      title="Sheet options"
      subtitle={joinDetails([priceSheet.fileName, priceSheet.worksheetName])}>
      <GroupedCard isInset>
        <ListRow
          icon="storefront-outline"
          title="Supplier"
          subtitle={priceSheet.supplier ?? 'Add a name'}
          onPress={() => setStep('supplier')}
        />
        <ListRow
          icon="options-outline"
          title="Change columns"
          subtitle={
            columnMapping.costIndex === null
              ? 'No cost column'
              : `The cost is “${getColumnName(headers, columnMapping.costIndex)}”`
          }
          onPress={openColumns}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete sheet"
          titleColor="danger"
          onPress={() => setStep('delete')}
        />
      </GroupedCard>
    </BottomSheet>
  );
}
