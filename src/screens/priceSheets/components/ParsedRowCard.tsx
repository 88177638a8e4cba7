import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/ui/AppText';
import {Card} from '../../../components/ui/Card';
import {IconTile} from '../../../components/ui/IconTile';
import {Row} from '../../../components/ui/Row';
import {TrailingFigure} from '../../../components/ui/SummaryRow';
import {
  describeRowError,
  formatRowCode,
} from '../../../models/priceSheets/priceSheetText';
import {formatMoney} from '../../../models/pricing/money';
import {spacing} from '../../../theme/layout';
import type {Currency, ParsedRow} from '../../../types/api';
import {joinDetails} from '../../../utils/text';

interface ParsedRowCardProps {
  row: ParsedRow;
  currency: Currency;
}

/** A row of the file, without a listing. The cause of an error is never truncated. */
export function ParsedRowCard({row, currency}: ParsedRowCardProps) {
  return (
    <Card accessible>
      <Row gap={spacing.gap}>
        {row.error ? (
          <IconTile icon="alert-circle-outline" tone="warning" />
        ) : (
          <IconTile icon="barcode-outline" />
        )}
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {joinDetails([`Row ${row.rowNumber}`, row.description])}
          </AppText>
          <AppText
            variant="caption"
            color={row.error ? 'warning' : 'textMuted'}>
            {row.error ? describeRowError(row.error) : formatRowCode(row)}
          </AppText>
        </View>
        {row.unitCost !== null && (
          <TrailingFigure
            value={formatMoney(row.unitCost, currency)}
            caption="a unit"
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, gap: 1},
});
