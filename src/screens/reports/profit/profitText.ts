import dayjs from 'dayjs';

import {formatMoney} from '../../../models/pricing/money';
import {calculatePercent} from '../../../models/pricing/profit';
import type {Period} from '../../../models/sales/periods';
import type {ProfitGroup} from '../../../models/sales/profitReport';
import type {Currency, SalesSummary} from '../../../types/api';
import {formatCount, formatNumber, formatPercent} from '../../../utils/number';

const BAR_DATE_FORMATS = {day: 'MMM D', week: '[Week of] MMM D', month: 'MMMM'};

export function formatPeriod(period: Period): string {
  switch (period.type) {
    case 'days':
      return `Last ${period.dayCount} days`;
    case 'month':
      return period.monthsAgo === 0 ? 'This month' : 'Last month';
    case 'year':
      return String(period.year);
  }
}

/** For example "Last 30 days, on 412 of 421 units" while some sales have no cost. */
export function formatProfitLabel(
  period: Period,
  summary: SalesSummary | undefined,
): string {
  if (!summary?.uncostedUnitCount) {
    return formatPeriod(period);
  }
  const costedCount = Math.max(summary.costedSales.unitCount, 0);
  const totalText = formatCount(
    costedCount + summary.uncostedUnitCount,
    'unit',
  );
  return `${formatPeriod(period)}, on ${formatNumber(costedCount)} of ${totalText}`;
}

export function formatBarDate(
  date: string,
  unit: keyof typeof BAR_DATE_FORMATS,
): string {
  return dayjs(date).format(BAR_DATE_FORMATS[unit]);
}

/** For example "188 units", or "2 refunded" if refunds exceed sales. */
export function describeUnits({unitCount}: ProfitGroup): string {
  return unitCount < 0
    ? `${formatNumber(-unitCount)} refunded`
    : formatCount(unitCount, 'unit');
}

/** For example "94% of what you projected". Null without a projection or a net sale. */
export function describeProjection(
  {unitCount, comparison}: ProfitGroup,
  currency: Currency,
): string | null {
  if (comparison === null || unitCount <= 0) {
    return null;
  }
  const {realized, projected} = comparison;
  // A percentage would mislead if either amount were a loss.
  return realized.gte(0) && projected.gt(0)
    ? `${formatPercent(calculatePercent(realized, projected))} of what you projected`
    : `You projected ${formatMoney(projected, currency)}`;
}
