import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useState} from 'react';

import {BottomSheetModal} from '../../../components/bottomSheet/BottomSheetModal';
import {OfflineNotice} from '../../../components/sync/OfflineNotice';
import {Button} from '../../../components/ui/Button';
import {Screen} from '../../../components/ui/screen/Screen';
import {ScreenScrollView} from '../../../components/ui/screen/ScreenContent';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {useShowError} from '../../../hooks/useShowError';
import {
  assignColumn,
  type ColumnField,
  listMissingColumns,
} from '../../../models/priceSheets/priceSheetColumns';
import {useAppSelector} from '../../../store/hooks';
import {selectSellerLink} from '../../../store/profile.slice';
import type {PriceSheet} from '../../../types/api';
import {formatCount} from '../../../utils/number';
import {
  usePriceSheetApi,
  usePriceSheetMutation,
} from '../hooks/usePriceSheetApi';
import {ColumnFields} from './ColumnFields';
import {ColumnPicker} from './ColumnPicker';
import {DeleteConfirmation} from './DeleteConfirmation';
import {LinkRequiredNotice} from './LinkRequiredNotice';
import {RowPreview} from './RowPreview';

export function ColumnConfirmation({sheet}: {sheet: PriceSheet}) {
  const navigation = useRootNavigation();
  const showError = useShowError();
  const isLinked = useAppSelector(selectSellerLink).status === 'linked';
  const [columnMapping, setColumnMapping] = useState(sheet.columnMapping);
  const [modal, setModal] = useState<ColumnField | 'delete' | null>(null);
  const preview = useQuery({
    ...usePriceSheetApi().getPreviewQuery(sheet.id, columnMapping),
    placeholderData: keepPreviousData,
  });
  const startMutation = usePriceSheetMutation(api =>
    api.startSheet(sheet.id, columnMapping),
  );

  return (
    <Screen
      title="Confirm columns"
      onBack={navigation.goBack}
      actions={[
        {
          icon: 'trash-outline',
          label: 'Delete sheet',
          onPress: () => setModal('delete'),
        },
      ]}
      footer={
        <Button
          label={`Check ${formatCount(sheet.rowCount, 'row')}`}
          isWide
          isDisabled={!isLinked || listMissingColumns(columnMapping).length > 0}
          isLoading={startMutation.isPending}
          onPress={() => startMutation.mutate(undefined, {onError: showError})}
        />
      }>
      <ScreenScrollView>
        <OfflineNotice detail="Connect to start this sheet." />
        <LinkRequiredNotice />
        <ColumnFields
          sheet={sheet}
          columnMapping={columnMapping}
          ambiguousCost={preview.data?.ambiguousCost ?? null}
          expandedField={modal === 'delete' ? null : modal}
          onExpand={setModal}
          onChange={setColumnMapping}
        />
        <SectionTitle title="How the first rows read" />
        <RowPreview
          sheet={sheet}
          costIndex={columnMapping.costIndex}
          preview={preview}
        />
      </ScreenScrollView>
      <BottomSheetModal isOpen={modal !== null} onClose={() => setModal(null)}>
        {modal === 'delete' && <DeleteConfirmation sheet={sheet} />}
        {modal !== 'delete' && modal !== null && (
          <ColumnPicker
            field={modal}
            headers={sheet.headers}
            sampleCells={preview.data?.sampleCells ?? []}
            selectedIndex={columnMapping[modal]}
            onSelect={index => {
              setColumnMapping(assignColumn(columnMapping, modal, index));
              setModal(null);
            }}
          />
        )}
      </BottomSheetModal>
    </Screen>
  );
}
