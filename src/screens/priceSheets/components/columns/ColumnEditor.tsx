import {useState} from 'react';

import {BottomSheetModal} from '../../../../components/bottomSheet/BottomSheetModal';
import {OfflineNotice} from '../../../../components/sync/OfflineNotice';
import {Button} from '../../../../components/ui/Button';
import {Screen} from '../../../../components/ui/screen/Screen';
import {ScreenScrollView} from '../../../../components/ui/screen/ScreenContent';
import {useRootNavigation} from '../../../../hooks/useRootNavigation';
import {useShowError} from '../../../../hooks/useShowError';
import type {PriceSheet} from '../../../../types/api';
import {formatCount} from '../../../../utils/number';
import {useCanLookUp} from '../../hooks/useCanLookUp';
import {useColumnMapping} from '../../hooks/useColumnMapping';
import {usePriceSheetMutation} from '../../hooks/usePriceSheetApi';
import {DeleteConfirmation} from '../DeleteConfirmation';
import {LinkRequiredNotice} from '../LinkRequiredNotice';
import {ColumnFields} from './ColumnFields';
import {FileCard} from './FileCard';
import {QuestionCard} from './QuestionCard';
import {PreviewNotices, RowPreview} from './RowPreview';

interface ColumnEditorProps {
  priceSheet: PriceSheet;
  onStarted?: () => void;
}

/** The screen on which the user confirms the columns and starts the lookup. */
export function ColumnEditor({priceSheet, onStarted}: ColumnEditorProps) {
  const navigation = useRootNavigation();
  const showError = useShowError();
  const canLookUp = useCanLookUp(priceSheet);
  const columns = useColumnMapping(priceSheet);
  const [isDeleting, setIsDeleting] = useState(false);
  const start = usePriceSheetMutation(
    api => api.startLookup(priceSheet, columns.mapping),
    priceSheet.id,
  );
  const isDraft = priceSheet.status === 'draft';
  const startLabel = `Check ${formatCount(priceSheet.rowCount, 'row')}`;
  const deleteAction = {
    icon: 'trash-outline',
    label: 'Delete sheet',
    onPress: () => setIsDeleting(true),
  } as const;

  function startLookup(): void {
    start.mutate(undefined, {
      onSuccess: () => onStarted?.(),
      onError: showError,
    });
  }

  return (
    <Screen
      title={isDraft ? 'Confirm columns' : 'Change columns'}
      onBack={navigation.goBack}
      actions={isDraft ? [deleteAction] : []}
      footer={
        <Button
          label={isDraft ? startLabel : `${startLabel} again`}
          isWide
          isDisabled={!canLookUp || !columns.canStart}
          isLoading={start.isPending}
          onPress={startLookup}
        />
      }>
      <ScreenScrollView>
        <OfflineNotice detail="Connect to start this sheet." />
        <LinkRequiredNotice />
        <FileCard priceSheet={priceSheet} />
        <QuestionCard headers={priceSheet.headers} columns={columns} />
        <PreviewNotices rowCount={priceSheet.rowCount} columns={columns} />
        <ColumnFields headers={priceSheet.headers} columns={columns} />
        <RowPreview columns={columns} />
      </ScreenScrollView>
      <BottomSheetModal
        isOpen={isDeleting}
        onClose={() => setIsDeleting(false)}>
        <DeleteConfirmation priceSheet={priceSheet} />
      </BottomSheetModal>
    </Screen>
  );
}
