import {AppText} from '../../../components/ui/AppText';
import {ListRow} from '../../../components/ui/ListRow';
import {TrailingFigure} from '../../../components/ui/SummaryRow';
import {formatMoney} from '../../../models/pricing/money';
import type {Currency, ParsedRow} from '../../../types/api';
import {joinDetails} from '../../../utils/text';
import {describeRowError, formatRowCode} from '../priceSheetText';

interface FileRowProps {
  row: ParsedRow;
  currency: Currency;
}

/** A row as it was read from the file, without a listing. */
export function FileRow({row, currency}: FileRowProps) {
  const {error, unitCost, costFormula} = row;
  const calculation = costFormula && `${costFormula} = ${unitCost}`;
  const detail = error ? describeRowError(error) : calculation;
  return (
    <ListRow
      icon={error ? 'alert-circle-outline' : 'barcode-outline'}
      tone={error ? 'warning' : 'accent'}
      title={joinDetails([`Row ${row.rowNumber}`, row.description])}
      maxTitleLines={2}
      subtitle={!error && formatRowCode(row)}
      detail={
        detail && (
          <AppText variant="caption" color={error ? 'warning' : 'textMuted'}>
            {detail}
          </AppText>
        )
      }>
      {unitCost !== null && (
        <TrailingFigure
          value={formatMoney(unitCost, currency)}
          caption="a unit"
        />
      )}
    </ListRow>
  );
}
