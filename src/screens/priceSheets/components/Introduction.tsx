import {StyleSheet} from 'react-native';

import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {SectionTitle} from '../../../components/SectionTitle';
import {SummaryRow} from '../../../components/SummaryRow';
import {spacing} from '../../../theme/layout';

export function Introduction() {
  return (
    <>
      <SectionTitle title="How it works" />
      <Card style={styles.card}>
        <SummaryRow
          leading={<IconTile icon="document-text-outline" />}
          title="Send it as it came"
          subtitle="Each row needs a barcode or an ASIN"
        />
        <SummaryRow
          leading={<IconTile icon="options-outline" tone="warning" />}
          title="Confirm the columns"
          subtitle="See the first rows before you start"
        />
        <SummaryRow
          leading={<IconTile icon="trending-up" tone="success" />}
          title="See what makes money"
          subtitle="Profit, sales and what you can sell"
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.gutter, padding: spacing.gutter},
});
