import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/ui/AppText';
import {Card} from '../../../components/ui/Card';
import {Touchable} from '../../../components/ui/Touchable';
import {useColors} from '../../../context/appearance.context';
import type {RowOutcome} from '../../../models/priceSheets/priceSheetResults';
import {ROW_OUTCOME_LABELS} from '../../../models/priceSheets/priceSheetText';
import {radius, spacing} from '../../../theme/layout';
import type {RowResult} from '../../../types/api';
import {formatNumber} from '../../../utils/number';

const OUTCOMES: RowOutcome[] = ['matched', 'unmatched', 'unreadable'];

interface OutcomeTabsProps {
  rowsByOutcome: Record<RowOutcome, RowResult[]>;
  selectedOutcome: RowOutcome;
  onSelect: (outcome: RowOutcome) => void;
}

export function OutcomeTabs({
  rowsByOutcome,
  selectedOutcome,
  onSelect,
}: OutcomeTabsProps) {
  const colors = useColors();
  return (
    <Card role="tablist" style={styles.card}>
      {OUTCOMES.map(outcome => {
        const isSelected = outcome === selectedOutcome;
        const label = ROW_OUTCOME_LABELS[outcome];
        const rowCount = formatNumber(rowsByOutcome[outcome].length);
        return (
          <Touchable
            key={outcome}
            role="tab"
            aria-label={`${label}: ${rowCount}`}
            aria-selected={isSelected}
            onPress={() => onSelect(outcome)}
            style={[
              styles.tab,
              isSelected && {backgroundColor: colors.accentTint},
            ]}>
            <AppText variant="value" color={isSelected ? 'accent' : 'text'}>
              {rowCount}
            </AppText>
            <AppText
              variant="footnoteStrong"
              color={isSelected ? 'accent' : 'textMuted'}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', padding: spacing.tiny},
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.small,
    borderRadius: radius.input,
  },
});
