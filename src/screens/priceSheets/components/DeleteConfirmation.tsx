import {ConfirmBottomSheet} from '../../../components/confirmation/ConfirmBottomSheet';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import type {PriceSheet} from '../../../types/api';
import {usePriceSheetMutation} from '../hooks/usePriceSheetApi';

export function DeleteConfirmation({priceSheet}: {priceSheet: PriceSheet}) {
  const navigation = useRootNavigation();
  const deletion = usePriceSheetMutation(async api => {
    await api.deletePriceSheet(priceSheet.id);
    navigation.goBack();
  });
  return (
    <ConfirmBottomSheet
      title="Delete this sheet?"
      text={`${priceSheet.fileName} and its results will be removed. Your buy lists won't change.`}
      confirmLabel="Delete"
      onConfirm={() => deletion.mutateAsync()}
    />
  );
}
