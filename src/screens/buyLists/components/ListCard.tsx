import {StyleSheet, View} from 'react-native';

import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {IconButton} from '../../../components/IconButton';
import {IconTile} from '../../../components/IconTile';
import {LabeledFigure} from '../../../components/LabeledFigure';
import {MissingProfitCaption} from '../../../components/MissingProfitCaption';
import {getProfitTone} from '../../../components/profitTone';
import {Row} from '../../../components/Row';
import {SummaryRow} from '../../../components/SummaryRow';
import {Touchable} from '../../../components/Touchable';
import {formatShortDate} from '../../../models/calendarDate';
import {formatMoney} from '../../../models/money';
import {formatCount, formatPercent} from '../../../models/number';
import {joinDetails} from '../../../models/text';
import {spacing} from '../../../theme/layout';
import type {BuyList} from '../../../types/api';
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
