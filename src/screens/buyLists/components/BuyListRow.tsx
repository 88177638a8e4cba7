import {StyleSheet, View} from 'react-native';

import {MissingProfitCaption} from '../../../components/purchase/MissingProfitCaption';
import {getProfitTone} from '../../../components/purchase/profitTone';
import {Badge} from '../../../components/ui/Badge';
import {Card} from '../../../components/ui/Card';
import {Divider} from '../../../components/ui/Divider';
import {IconButton} from '../../../components/ui/IconButton';
import {IconTile} from '../../../components/ui/IconTile';
import {LabeledFigure} from '../../../components/ui/LabeledFigure';
import {Row} from '../../../components/ui/Row';
import {SummaryRow} from '../../../components/ui/SummaryRow';
import {Touchable} from '../../../components/ui/Touchable';
import {formatMoney} from '../../../models/pricing/money';
import {spacing} from '../../../theme/layout';
import type {BuyList} from '../../../types/api';
import {formatShortDate} from '../../../utils/calendarDate';
import {formatCount, formatPercent} from '../../../utils/number';
import {joinDetails} from '../../../utils/text';
import {useListItems} from '../useListItems';

interface ListCardProps {
  list: BuyList;
  onOpen: () => void;
  onOpenMenu: () => void;
}

export function ListCard({list, onOpen, onOpenMenu}: ListCardProps) {
  const {items, totals} = useListItems(list.id);
  const isExported =
    items.length > 0 && items.every(item => item.exportedAt !== null);

  return (
    <View>
      <Touchable onPress={onOpen}>
        <Card style={styles.card}>
          <View style={styles.summary}>
            <SummaryRow
              leading={<IconTile icon="bag-handle-outline" />}
              title={list.name}
              subtitle={joinDetails([
                formatCount(totals.itemCount, 'item'),
                formatCount(totals.unitCount, 'unit'),
                !isExported && formatShortDate(list.createdAt),
              ])}>
              {isExported && <Badge label="Exported" tone="success" />}
            </SummaryRow>
          </View>
          <Divider />
          <Row style={styles.figures}>
            <LabeledFigure
              label="Cost"
              value={formatMoney(totals.cost, list.currency)}
            />
            <LabeledFigure
              label="Profit"
              value={formatMoney(totals.profit, list.currency)}
              color={getProfitTone(totals.profit)}
            />
            <LabeledFigure
              label="ROI"
              value={formatPercent(totals.roiPercent)}
            />
          </Row>
          <MissingProfitCaption itemCount={totals.missingProfitCount} />
        </Card>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${list.name}`}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10},
  summary: {paddingRight: 34},
  figures: {justifyContent: 'space-between', flexWrap: 'wrap'},
  // Beside the card and not inside it, so that a screen reader reaches both.
  menuButton: {position: 'absolute', top: 11, right: spacing.tiny},
});
