import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {PackBadge} from '../../../components/product/PackBadge';
import {ProductImage} from '../../../components/product/ProductImage';
import {RestrictionBadge} from '../../../components/product/RestrictionBadge';
import {ProfitFigure} from '../../../components/purchase/ProfitFigure';
import {AppText} from '../../../components/ui/AppText';
import {Badge} from '../../../components/ui/Badge';
import {Card} from '../../../components/ui/Card';
import {Divider} from '../../../components/ui/Divider';
import {LabeledFigure} from '../../../components/ui/LabeledFigure';
import {Row} from '../../../components/ui/Row';
import {TrailingFigure} from '../../../components/ui/SummaryRow';
import {Touchable} from '../../../components/ui/Touchable';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import type {EvaluatedMatch} from '../../../models/priceSheets/priceSheetResults';
import {meetsThresholds} from '../../../models/pricing/evaluation';
import {formatMoney} from '../../../models/pricing/money';
import type {Threshold} from '../../../models/pricing/thresholds';
import {useAppSelector} from '../../../store/hooks';
import {selectCurrency} from '../../../store/profile.slice';
import {spacing} from '../../../theme/layout';
import {formatNumber, formatRank} from '../../../utils/number';
import {joinDetails} from '../../../utils/text';

const FAILED_THRESHOLD_LABELS: Record<Threshold, string> = {
  minProfit: 'Low profit',
  minRoi: 'Low ROI',
  maxRank: 'Misses rank target',
};

function MatchCardContent({match}: {match: EvaluatedMatch}) {
  const navigation = useRootNavigation();
  const accountCurrency = useAppSelector(selectCurrency);
  const {row, product, restriction, evaluation} = match;
  const {currency, packSize, salesEstimate} = product;
  const isTaxed = Number(evaluation.costAdjustment.salesTaxPercent) > 0;

  function openProduct(): void {
    const {asin, condition} = product;
    // After a change of marketplace, the sheet's figures are in the wrong currency.
    const shelfPrice = currency === accountCurrency ? row.unitCost : null;
    navigation.navigate('ProductDetail', {
      asin,
      inputs: {condition, shelfPrice},
    });
  }

  return (
    <Touchable onPress={openProduct}>
      <Card style={styles.card}>
        <Row gap={spacing.gap}>
          <ProductImage url={product.imageUrl} />
          <View style={styles.text}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {product.title}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {joinDetails([
                `Row ${row.rowNumber}`,
                formatRank(product.currentRank),
              ])}
            </AppText>
          </View>
          <HeadlineFigure match={match} />
        </Row>
        <Row gap={6} style={styles.badges}>
          <RestrictionBadge status={restriction.status} />
          <ThresholdBadge match={match} />
          <PackBadge packSize={packSize} />
          {row.matches.length > 1 && (
            <Badge
              label={`One of ${row.matches.length} listings`}
              tone="neutral"
            />
          )}
        </Row>
        <Divider />
        <Row style={styles.figures}>
          {evaluation.buyCost && (
            <LabeledFigure
              label={isTaxed ? 'Cost + tax' : 'Cost'}
              value={formatMoney(evaluation.buyCost, currency)}
            />
          )}
          <LabeledFigure
            label="Price"
            value={formatMoney(product.price, currency)}
          />
          <LabeledFigure
            label="Sales"
            value={
              salesEstimate === null
                ? '—'
                : `~${formatNumber(salesEstimate)}/mo`
            }
          />
        </Row>
      </Card>
    </Touchable>
  );
}

export const MatchCard = memo(MatchCardContent);

function HeadlineFigure({
  match: {product, evaluation},
}: {
  match: EvaluatedMatch;
}) {
  const {profit, maxShelfPrice} = evaluation;
  if (profit) {
    return (
      <ProfitFigure
        profit={profit.profitPerUnit}
        roiPercent={profit.roiPercent}
        currency={product.currency}
        meetsThresholds={meetsThresholds(evaluation)}
      />
    );
  }
  if (maxShelfPrice) {
    return (
      <TrailingFigure
        value={formatMoney(maxShelfPrice, product.currency)}
        caption="Pay up to"
      />
    );
  }
  if (product.price === null) {
    return <TrailingFigure value="—" caption="No offers" />;
  }
  return (
    <TrailingFigure
      value="—"
      caption={product.feeEstimate ? 'No weight' : 'fees unavailable'}
    />
  );
}

function ThresholdBadge({match: {evaluation}}: {match: EvaluatedMatch}) {
  if (meetsThresholds(evaluation)) {
    return (
      <Badge label="Meets targets" tone="success" icon="checkmark-circle" />
    );
  }
  const [failedThreshold] = evaluation.failedThresholds;
  return (
    failedThreshold && (
      <Badge
        label={FAILED_THRESHOLD_LABELS[failedThreshold]}
        tone="warning"
        icon="flag"
      />
    )
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, gap: 1},
  card: {gap: spacing.small},
  badges: {flexWrap: 'wrap'},
  figures: {flexWrap: 'wrap', justifyContent: 'space-between'},
});
