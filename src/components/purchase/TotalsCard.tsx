import type {Totals} from '../../models/buyLists/totals';
import {formatMoney} from '../../models/pricing/money';
import type {Currency} from '../../types/api';
import {formatCount, formatNumber, formatPercent} from '../../utils/number';
import {Card} from '../ui/Card';
import {Metric, MetricRow} from '../ui/Metric';
import {MissingProfitNotice} from './MissingProfitNotice';
import {getProfitTone} from './profitTone';

interface TotalsCardProps {
  totals: Totals;
  currency: Currency;
}

export function TotalsCard({totals, currency}: TotalsCardProps) {
  const {itemCount, unitCount, cost, profit, roiPercent} = totals;
  const costPerUnit = unitCount > 0 ? cost.div(unitCount) : null;

  return (
    <>
      <Card>
        <MetricRow>
          <Metric
            label="Items"
            value={formatNumber(itemCount)}
            caption={formatCount(unitCount, 'unit')}
          />
          <Metric
            label="Total cost"
            value={formatMoney(cost, currency)}
            caption={`${formatMoney(costPerUnit, currency)} a unit`}
          />
          <Metric
            label="Proj. profit"
            value={formatMoney(profit, currency)}
            caption={`${formatPercent(roiPercent)} ROI`}
            color={getProfitTone(profit)}
          />
        </MetricRow>
      </Card>
      <MissingProfitNotice itemCount={totals.missingProfitCount} />
    </>
  );
}
