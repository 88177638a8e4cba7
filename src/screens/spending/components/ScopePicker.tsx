import {StyleSheet, View} from 'react-native';

import {ChipGroup} from '../../../components/forms/ChipGroup';
import {Row} from '../../../components/ui/Row';
import type {ReportScope} from '../../../models/buyLists/spending';
import {spacing} from '../../../theme/layout';

interface ScopePickerProps {
  scopes: readonly ReportScope[];
  value: ReportScope;
  onChange: (scope: ReportScope) => void;
}

/** Chips for the year and, if `scopes` has several, for the currency. */
export function ScopePicker({scopes, value, onChange}: ScopePickerProps) {
  const currencies = [...new Set(scopes.map(scope => scope.currency))];
  const years = scopes
    .filter(scope => scope.currency === value.currency)
    .map(scope => scope.year);

  return (
    <Row gap={spacing.gutter}>
      <View style={styles.years}>
        <ChipGroup
          label="Year"
          isScrollable
          options={years.map(year => ({value: year, label: year}))}
          value={value.year}
          onChange={year => onChange({year, currency: value.currency})}
        />
      </View>
      {currencies.length > 1 && (
        <ChipGroup
          label="Currency"
          options={currencies.map(code => ({value: code, label: code}))}
          value={value.currency}
          onChange={currency => onChange({year: value.year, currency})}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  years: {flex: 1},
});
