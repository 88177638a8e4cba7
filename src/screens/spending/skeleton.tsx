import {ChartPlaceholder} from '../../components/chart/Chart';
import {Card} from '../../components/ui/Card';
import {Placeholder} from '../../components/ui/feedback/Placeholder';
import {Metric, MetricRow} from '../../components/ui/Metric';
import {size} from '../../theme/layout';

export function SpendingReportSkeleton() {
  return (
    <>
      <Placeholder width={132} height={size.touchTarget} />
      <Card>
        <MetricRow>
          <Metric label="Items" value={undefined} />
          <Metric label="Total cost" value={undefined} />
          <Metric label="Proj. profit" value={undefined} />
        </MetricRow>
      </Card>
      <Card>
        <ChartPlaceholder />
      </Card>
    </>
  );
}
