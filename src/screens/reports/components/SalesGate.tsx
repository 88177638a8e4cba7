import type {ReactNode} from 'react';

import {ErrorState} from '../../../components/sync/ErrorState';
import {ScreenScrollView} from '../../../components/ui/screen/ScreenContent';
import {useSession} from '../../../context/session.context';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {SalesResults} from '../../../models/sales/salesOverview';
import {ApiError} from '../../../services/api/apiError';
import {useAppSelector} from '../../../store/hooks';
import {
  selectImportStatus,
  selectSalesOverview,
} from '../../../store/sales/sales.selectors';
import {ImportProgress} from './ImportProgress';
import {LinkPrompt, RelinkPrompt} from './LinkPrompts';
import {ReportFrame, type ReportViewProps} from './ReportFrame';

interface SalesGateProps extends ReportViewProps {
  headerPlaceholder: ReactNode;
  placeholder: ReactNode;
  children: (results: SalesResults) => ReactNode;
}

/** Renders `children` once an import has completed, and until then says what is missing. */
export function SalesGate({
  viewSwitch,
  headerPlaceholder,
  placeholder,
  children,
}: SalesGateProps) {
  const {syncSales} = useSession();
  const isOnline = useIsOnline();
  const overview = useAppSelector(selectSalesOverview);
  const status = useAppSelector(selectImportStatus);
  const hasPullFailed = useAppSelector(state => state.sales.hasPullFailed);

  function renderState(content: ReactNode, headerContent?: ReactNode) {
    return (
      <ReportFrame viewSwitch={viewSwitch} headerContent={headerContent}>
        <ScreenScrollView>{content}</ScreenScrollView>
      </ReportFrame>
    );
  }

  if (overview?.results) {
    return children(overview.results);
  }
  if (status === 'unlinked') {
    return renderState(<LinkPrompt />);
  }
  if (status === 'relink_required') {
    return renderState(<RelinkPrompt />);
  }
  if (hasPullFailed) {
    return renderState(
      <ErrorState
        title="Couldn't load your sales"
        error={isOnline ? null : new ApiError('offline', null)}
        onRetry={syncSales}
      />,
    );
  }
  if (overview) {
    return renderState(<ImportProgress salesImport={overview.salesImport} />);
  }
  return renderState(placeholder, headerPlaceholder);
}
