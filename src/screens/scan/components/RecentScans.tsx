import {StyleSheet, View} from 'react-native';

import {Card} from '../../../components/ui/Card';
import {IconTile} from '../../../components/ui/IconTile';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import {SummaryRow} from '../../../components/ui/SummaryRow';
import type {Scan} from '../../../models/scans/scan';
import {spacing} from '../../../theme/layout';
import {ScanRow} from './ScanRow';

const MAX_RECENT_SCANS = 10;

interface RecentScansProps {
  scans: Scan[];
  /** For rows that continue directly from the latest scan's card. */
  isTitleHidden: boolean;
  onSeeAll: () => void;
}

export function RecentScans({
  scans,
  isTitleHidden,
  onSeeAll,
}: RecentScansProps) {
  const isEmpty = scans.length === 0;
  return (
    <View style={styles.section}>
      {!isTitleHidden && (
        <SectionTitle
          title="Recent scans"
          action={isEmpty ? undefined : {label: 'See all', onPress: onSeeAll}}
        />
      )}
      {!isTitleHidden && isEmpty && (
        <Card>
          <SummaryRow
            leading={<IconTile icon="barcode-outline" />}
            title="No results yet"
            subtitle="Scan a product to see its profit."
          />
        </Card>
      )}
      {scans.slice(0, MAX_RECENT_SCANS).map(scan => (
        <ScanRow key={scan.id} scan={scan} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.gap},
});
