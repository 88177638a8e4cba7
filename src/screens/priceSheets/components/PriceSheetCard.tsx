import {StyleSheet} from 'react-native';

import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {SummaryRow} from '../../../components/SummaryRow';
import {Touchable} from '../../../components/Touchable';
import {formatShortDate} from '../../../models/calendarDate';
import {formatCount} from '../../../models/number';
import {isSheetActive} from '../../../models/priceSheetResults';
import {joinDetails} from '../../../models/text';
import {spacing} from '../../../theme/layout';
import type {PriceSheet} from '../../../types/api';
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
