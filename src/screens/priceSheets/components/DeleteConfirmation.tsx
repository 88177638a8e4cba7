import {ConfirmBottomSheet} from '../../../components/confirmation/ConfirmBottomSheet';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import type {PriceSheet} from '../../../types/api';
import {usePriceSheetMutation} from '../hooks/usePriceSheetApi';

export function DeleteConfirmation({sheet}: {sheet: PriceSheet}) {
  const navigation = useRootNavigation();
  const deletion = usePriceSheetMutation(async api => {
    await api.deleteSheet(sheet.id);
    navigation.goBack();
  });
  return (
    <ConfirmBottomSheet
      title="Delete this sheet?"
      text={`${sheet.fileName} and its results will be removed. Your buy lists won't change.`}
      confirmLabel="Delete"
      onConfirm={() => deletion.mutateAsync()}
    />
  );
}
