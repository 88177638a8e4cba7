import {StyleSheet} from 'react-native';

import {Badge} from '../../../components/ui/Badge';
import {Card} from '../../../components/ui/Card';
import {IconTile} from '../../../components/ui/IconTile';
import {SummaryRow} from '../../../components/ui/SummaryRow';
import {Touchable} from '../../../components/ui/Touchable';
import {isSheetActive} from '../../../models/priceSheets/priceSheetResults';
import {spacing} from '../../../theme/layout';
import type {PriceSheet} from '../../../types/api';
import {formatShortDate} from '../../../utils/calendarDate';
import {formatCount} from '../../../utils/number';
import {joinDetails} from '../../../utils/text';
import {STATUS_BADGES} from '../statusBadges';
import {ProgressBar} from './ProgressBar';

interface PriceSheetCardProps {
  sheet: PriceSheet;
  onPress: () => void;
}

export function PriceSheetCard({sheet, onPress}: PriceSheetCardProps) {
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <SummaryRow
          leading={<IconTile icon="document-text-outline" />}
          title={sheet.fileName}
          subtitle={joinDetails([
            formatCount(sheet.rowCount, 'row'),
            formatShortDate(sheet.createdAt),
          ])}>
          <Badge {...STATUS_BADGES[sheet.status]} />
        </SummaryRow>
        {isSheetActive(sheet) && <ProgressBar sheet={sheet} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.gap},
});
