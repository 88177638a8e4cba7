import {useState} from 'react';

import {BottomSheet} from '../../../../components/bottomSheet/BottomSheet';
import {BottomSheetModal} from '../../../../components/bottomSheet/BottomSheetModal';
import {ChipGroup} from '../../../../components/forms/ChipGroup';
import {OptionList} from '../../../../components/forms/OptionList';
import {SectionTitle} from '../../../../components/ui/SectionTitle';
import type {
  ResultFilter,
  ResultView,
  SortKey,
} from '../../../../models/priceSheets/priceSheetResults';
import {spacing} from '../../../../theme/layout';
import {formatCount, formatNumber} from '../../../../utils/number';
import {ROW_OUTCOME_LABELS} from '../../priceSheetText';

const FILTER_OPTIONS: {value: ResultFilter; label: string}[] = [
  {value: 'all', label: 'All'},
  {value: 'buy', label: 'Buy'},
  {value: 'check', label: 'Check'},
  {value: 'skip', label: 'Skip'},
  {value: 'unmatched', label: ROW_OUTCOME_LABELS.unmatched},
  {value: 'unreadable', label: ROW_OUTCOME_LABELS.unreadable},
];

const SORT_LABELS: Record<SortKey, string> = {
  verdict: 'Best first',
  profit: 'Highest profit',
  roi: 'Highest ROI',
  maxShelfPrice: 'Highest “Pay up to”',
  sales: 'Most sales',
};

interface ResultControlsProps {
  view: ResultView;
  counts: Record<ResultFilter, number>;
  hasCostColumn: boolean;
  onChange: (view: ResultView) => void;
}

/** The filter chips and the sort order. */
export function ResultControls({
  view,
  counts,
  hasCostColumn,
  onChange,
}: ResultControlsProps) {
  const [isSorting, setIsSorting] = useState(false);
  const sortKeys: SortKey[] = hasCostColumn
    ? ['verdict', 'profit', 'roi', 'sales']
    : ['verdict', 'maxShelfPrice', 'sales'];

  function selectSortKey(sortKey: SortKey): void {
    onChange({...view, sortKey});
    setIsSorting(false);
  }

  return (
    <>
      <ChipGroup
        label="Show"
        isOnBackground
        isScrollable
        parentPadding={spacing.gutter}
        options={FILTER_OPTIONS.map(({value, label}) => ({
          value,
          label: `${label} ${formatNumber(counts[value])}`,
        }))}
        value={view.filter}
        onChange={filter => onChange({...view, filter})}
      />
      {counts[view.filter] > 0 && (
        <SectionTitle
          title={formatCount(counts[view.filter], 'row')}
          action={{
            label: SORT_LABELS[view.sortKey],
            onPress: () => setIsSorting(true),
          }}
        />
      )}
      <BottomSheetModal isOpen={isSorting} onClose={() => setIsSorting(false)}>
        <BottomSheet title="Sort by">
          <OptionList
            label="Sort by"
            options={sortKeys.map(value => ({
              value,
              label: SORT_LABELS[value],
            }))}
            value={view.sortKey}
            onChange={selectSortKey}
          />
        </BottomSheet>
      </BottomSheetModal>
    </>
  );
}
