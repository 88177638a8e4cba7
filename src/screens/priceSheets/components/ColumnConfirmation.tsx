import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useState} from 'react';

import {Button} from '../../../components/Button';
import {OfflineNotice} from '../../../components/OfflineNotice';
import {Screen} from '../../../components/Screen';
import {ScreenScrollView} from '../../../components/ScreenContent';
import {SectionTitle} from '../../../components/SectionTitle';
import {SheetModal} from '../../../components/sheet/SheetModal';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {useShowError} from '../../../hooks/useShowError';
import {formatCount} from '../../../models/number';
import {
  assignColumn,
  type ColumnField,
  listMissingColumns,
} from '../../../models/priceSheetColumns';
import {useAppSelector} from '../../../store/hooks';
import {selectSellerLink} from '../../../store/profile.slice';
import type {PriceSheet} from '../../../types/api';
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
        <OfflineNotice consequence="Connect to start this sheet." />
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
      <SheetModal isOpen={modal !== null} onClose={() => setModal(null)}>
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
      </SheetModal>
    </Screen>
  );
}
