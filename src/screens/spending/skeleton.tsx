import {Card} from '../../components/Card';
import {ChartPlaceholder} from '../../components/chart/Chart';
import {Metric, MetricRow} from '../../components/Metric';
import {Placeholder} from '../../components/Placeholder';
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
