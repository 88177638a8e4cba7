import {useState} from 'react';

import {BottomSheet} from '../../../../components/bottomSheet/BottomSheet';
import {BottomSheetModal} from '../../../../components/bottomSheet/BottomSheetModal';
import {ErrorNotice} from '../../../../components/sync/ErrorNotice';
import {Notice} from '../../../../components/ui/feedback/Notice';
import {PlaceholderRows} from '../../../../components/ui/feedback/PlaceholderRows';
import {GroupedCard} from '../../../../components/ui/GroupedCard';
import {SectionTitle} from '../../../../components/ui/SectionTitle';
import {SummaryCard, SummaryRow} from '../../../../components/ui/SummaryRow';
import {useAppSelector} from '../../../../store/hooks';
import {selectCurrency} from '../../../../store/profile.slice';
import type {SkippedRows} from '../../../../types/api';
import {formatCount, formatNumber} from '../../../../utils/number';
import type {ColumnMappingState} from '../../hooks/useColumnMapping';
import {FileRow} from '../FileRow';
import {ForeignCurrencyNotice} from '../ForeignCurrencyNotice';

interface PreviewNoticesProps {
  rowCount: number;
  columns: ColumnMappingState;
}

/** Warns of foreign costs, missing costs and unreadable rows. */
export function PreviewNotices({rowCount, columns}: PreviewNoticesProps) {
  const currency = useAppSelector(selectCurrency);
  const preview = columns.previewQuery.data;
  if (!preview || columns.openQuestion) {
    return null;
  }
  const {unreadableRowCount, foreignCurrency} = preview;
  return (
    <>
      <ForeignCurrencyNotice
        foreignCurrency={foreignCurrency}
        currency={currency}
      />
      {columns.mapping.costIndex === null && (
        <Notice
          tone="accent"
          icon="pricetag"
          text="With no cost column, results show “Pay up to”."
        />
      )}
      {unreadableRowCount > 0 && (
        <Notice
          tone={unreadableRowCount < rowCount ? 'warning' : 'danger'}
          text={`${formatNumber(unreadableRowCount)} of ${formatCount(rowCount, 'row')} can't be read.`}
        />
      )}
    </>
  );
}

export function RowPreview({columns}: {columns: ColumnMappingState}) {
  const currency = useAppSelector(selectCurrency);
  const {data, error, isPlaceholderData, refetch} = columns.previewQuery;
  const preview = isPlaceholderData ? undefined : data;
  return (
    <>
      <SectionTitle title="How the first rows read" />
      <ErrorNotice
        error={error}
        onRetry={() => {
          void refetch();
        }}
      />
      {!preview && !error && <PlaceholderRows rowCount={3} imageSize={40} />}
      {preview && (
        <GroupedCard>
          {preview.firstRows.map(row => (
            <FileRow key={row.rowNumber} row={row} currency={currency} />
          ))}
        </GroupedCard>
      )}
      {preview && preview.skippedRows.count > 0 && (
        <SkippedRowsCard {...preview.skippedRows} />
      )}
    </>
  );
}

function SkippedRowsCard({count, firstRows}: SkippedRows) {
  const [isOpen, setIsOpen] = useState(false);
  const title = `${formatCount(count, 'row')} left out`;
  return (
    <>
      <SummaryCard
        icon="remove-circle-outline"
        tone="neutral"
        title={title}
        subtitle="Titles, headings and totals"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheetModal isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <BottomSheet
          title={title}
          subtitle={
            count > firstRows.length
              ? `The first ${firstRows.length}`
              : undefined
          }>
          {firstRows.map(({rowNumber, text}) => (
            <SummaryRow
              key={rowNumber}
              title={`Row ${rowNumber}`}
              subtitle={text}
            />
          ))}
        </BottomSheet>
      </BottomSheetModal>
    </>
  );
}
