import type {UseQueryResult} from '@tanstack/react-query';

import {ErrorNotice} from '../../../components/sync/ErrorNotice';
import {Notice} from '../../../components/ui/feedback/Notice';
import {PlaceholderRows} from '../../../components/ui/feedback/PlaceholderRows';
import {findForeignCurrency} from '../../../models/priceSheets/priceSheetColumns';
import {useAppSelector} from '../../../store/hooks';
import {selectCurrency} from '../../../store/profile.slice';
import type {PriceSheet, PriceSheetPreview} from '../../../types/api';
import {formatCount, formatNumber} from '../../../utils/number';
import {ParsedRowCard} from './ParsedRowCard';

interface RowPreviewProps {
  sheet: PriceSheet;
  costIndex: number | null;
  preview: UseQueryResult<PriceSheetPreview>;
}

export function RowPreview({sheet, costIndex, preview}: RowPreviewProps) {
  const currency = useAppSelector(selectCurrency);

  if (preview.error) {
    return (
      <ErrorNotice
        error={preview.error}
        onRetry={() => {
          void preview.refetch();
        }}
      />
    );
  }
  if (!preview.data || preview.isPlaceholderData) {
    return <PlaceholderRows rowCount={3} imageSize={40} />;
  }
  const {firstRows, sampleCells, unreadableRowCount} = preview.data;
  const foreignCurrency =
    costIndex !== null &&
    findForeignCurrency(
      `${sheet.headers[costIndex]} ${sampleCells[costIndex]}`,
      currency,
    );

  return (
    <>
      {foreignCurrency && (
        <Notice
          tone="warning"
          text={`These costs are in ${foreignCurrency}. They'll count as ${currency}, with no conversion.`}
        />
      )}
      {costIndex === null && (
        <Notice
          tone="accent"
          icon="pricetag"
          text="With no cost column, results show “Pay up to”."
        />
      )}
      {unreadableRowCount > 0 && (
        <Notice
          tone="warning"
          text={`${formatNumber(unreadableRowCount)} of ${formatCount(sheet.rowCount, 'row')} can't be read.`}
        />
      )}
      {firstRows.map(row => (
        <ParsedRowCard key={row.rowNumber} row={row} currency={currency} />
      ))}
    </>
  );
}
