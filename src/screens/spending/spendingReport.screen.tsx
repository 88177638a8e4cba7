import {useState} from 'react';

import {BottomSheetModal} from '../../components/bottomSheet/BottomSheetModal';
import {PendingPurchasesNotice} from '../../components/purchase/PendingPurchasesNotice';
import {RecordsGate} from '../../components/sync/RecordsGate';
import {Button} from '../../components/ui/Button';
import {EmptyState} from '../../components/ui/feedback/EmptyState';
import {Screen} from '../../components/ui/screen/Screen';
import {ScreenScrollView} from '../../components/ui/screen/ScreenContent';
import type {RootScreenProps} from '../../types/navigation';
import {PurchasesExportBottomSheet} from './components/PurchasesExportBottomSheet';
import {ReportList} from './components/ReportList';
import {SpendingReportSkeleton} from './skeleton';
import {useSpendingReport} from './useSpendingReport';

export function SpendingReportScreen({
  navigation,
}: RootScreenProps<'SpendingReport'>) {
  const {report, scopes, setPreferredScope} = useSpendingReport();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const closeExport = () => setIsExportOpen(false);
  const openScanTab = () => navigation.popTo('Tabs', {screen: 'Scan'});

  return (
    <Screen
      title="Spending"
      onBack={navigation.goBack}
      footer={
        report && (
          <Button
            label={`Export ${report.year} purchases`}
            icon="share-outline"
            isWide
            onPress={() => setIsExportOpen(true)}
          />
        )
      }>
      <RecordsGate placeholder={<SpendingReportSkeleton />}>
        {report ? (
          <ReportList
            report={report}
            scopes={scopes}
            onScopeChange={setPreferredScope}
          />
        ) : (
          <ScreenScrollView>
            <PendingPurchasesNotice />
            <EmptyState
              icon="stats-chart-outline"
              title="No purchases yet"
              text="Add what you buy to a list to see your spending by month and supplier."
              action={{label: 'Start scanning', onPress: openScanTab}}
            />
          </ScreenScrollView>
        )}
      </RecordsGate>
      {report && (
        <BottomSheetModal isOpen={isExportOpen} onClose={closeExport}>
          <PurchasesExportBottomSheet
            report={report}
            scopes={scopes}
            onClose={closeExport}
          />
        </BottomSheetModal>
      )}
    </Screen>
  );
}
