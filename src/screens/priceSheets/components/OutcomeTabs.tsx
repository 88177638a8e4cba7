import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Touchable} from '../../../components/Touchable';
import {useColors} from '../../../context/appearance.context';
import {formatNumber} from '../../../models/number';
import type {RowOutcome} from '../../../models/priceSheetResults';
import {ROW_OUTCOME_LABELS} from '../../../models/priceSheetText';
import {radius, spacing} from '../../../theme/layout';
import type {RowResult} from '../../../types/api';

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
