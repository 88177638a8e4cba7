import {type PropsWithChildren, type ReactNode, useState} from 'react';

import {BottomSheetModal} from '../../../components/bottomSheet/BottomSheetModal';
import type {IconAction} from '../../../components/ui/IconButton';
import {Screen} from '../../../components/ui/screen/Screen';

export interface ReportViewProps {
  /** The control that switches between Profit, Stock and Spending. */
  viewSwitch: ReactNode;
}

interface ReportFrameProps extends ReportViewProps, PropsWithChildren {
  headerContent?: ReactNode;
  /** The bottom sheet of the Export button, which is hidden without one. */
  exportContent?: ReactNode;
}

export function ReportFrame({
  viewSwitch,
  headerContent,
  exportContent,
  children,
}: ReportFrameProps) {
  const [isExportOpen, setIsExportOpen] = useState(false);
  const exportAction: IconAction = {
    icon: 'share-outline',
    label: 'Export',
    onPress: () => setIsExportOpen(true),
  };
  return (
    <Screen
      title="Reports"
      actions={exportContent ? [exportAction] : []}
      headerContent={
        <>
          {viewSwitch}
          {headerContent}
        </>
      }>
      {children}
      <BottomSheetModal
        isOpen={isExportOpen && Boolean(exportContent)}
        onClose={() => setIsExportOpen(false)}>
        {exportContent}
      </BottomSheetModal>
    </Screen>
  );
}
