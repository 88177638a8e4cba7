import {StyleSheet, View} from 'react-native';

import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {Chip} from '../../../components/forms/ChipGroup';
import {OptionList} from '../../../components/forms/OptionList';
import {Row} from '../../../components/ui/Row';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import type {
  ResultView,
  SortKey,
} from '../../../models/priceSheets/priceSheetResults';
import {spacing} from '../../../theme/layout';
import {formatCount} from '../../../utils/number';

const SORT_LABELS: Record<SortKey, string> = {
  profit: 'Profit',
  roi: 'ROI',
  maxShelfPrice: 'Pay up to',
  sales: 'Sales',
};

interface ViewControlProps {
  view: ResultView;
  hasCostColumn: boolean;
  onChange: (view: ResultView) => void;
}

interface ResultControlsProps extends ViewControlProps {
  listingCount: number;
  onPressSort: () => void;
}

export function ResultControls({
  view,
  hasCostColumn,
  listingCount,
  onChange,
  onPressSort,
}: ResultControlsProps) {
  const {isCandidatesOnly, isAllowedOnly, sortKey} = view;
  return (
    <View style={styles.controls}>
      <Row style={styles.filters}>
        <Chip
          role="checkbox"
          label={hasCostColumn ? 'Meets your targets' : 'Worth a look'}
          icon={isCandidatesOnly ? 'checkmark-circle' : 'ellipse-outline'}
          isSelected={isCandidatesOnly}
          onPress={() =>
            onChange({...view, isCandidatesOnly: !isCandidatesOnly})
          }
        />
        <Chip
          role="checkbox"
          label="Allowed"
          icon={isAllowedOnly ? 'checkmark-circle' : 'ellipse-outline'}
          isSelected={isAllowedOnly}
          onPress={() => onChange({...view, isAllowedOnly: !isAllowedOnly})}
        />
      </Row>
      <SectionTitle
        title={formatCount(listingCount, 'listing')}
        action={{label: `Sort: ${SORT_LABELS[sortKey]}`, onPress: onPressSort}}
      />
    </View>
  );
}

export function SortPicker({view, hasCostColumn, onChange}: ViewControlProps) {
  const sortKeys: SortKey[] = hasCostColumn
    ? ['profit', 'roi', 'sales']
    : ['maxShelfPrice', 'sales'];
  return (
    <BottomSheet title="Sort by" subtitle="Highest first">
      <OptionList
        label="Sort by"
        options={sortKeys.map(value => ({value, label: SORT_LABELS[value]}))}
        value={view.sortKey}
        onChange={sortKey => onChange({...view, sortKey})}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  controls: {gap: spacing.gap},
  filters: {flexWrap: 'wrap', rowGap: 0},
});
