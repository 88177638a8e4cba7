import {PercentBar} from '../../../components/ui/PercentBar';
import type {PriceSheet} from '../../../types/api';
import {STATUS_BADGES} from '../statusBadges';

export function ProgressBar({sheet}: {sheet: PriceSheet}) {
  return (
    <PercentBar
      percent={(100 * sheet.processedRowCount) / sheet.rowCount}
      color={STATUS_BADGES[sheet.status].tone}
      accessible
      role="progressbar"
      aria-label="Rows checked"
      aria-valuemin={0}
      aria-valuemax={sheet.rowCount}
      aria-valuenow={sheet.processedRowCount}
    />
  );
}
