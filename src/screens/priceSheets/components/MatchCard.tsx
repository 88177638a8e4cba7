import {memo} from 'react';
import {StyleSheet} from 'react-native';

import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {LabeledFigure} from '../../../components/LabeledFigure';
import {ProductImage} from '../../../components/ProductImage';
import {ProfitFigure} from '../../../components/ProfitFigure';
import {RestrictionBadge} from '../../../components/RestrictionBadge';
import {Row} from '../../../components/Row';
import {SummaryRow, TrailingFigure} from '../../../components/SummaryRow';
import {Touchable} from '../../../components/Touchable';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {meetsThresholds} from '../../../models/evaluation';
import {formatMoney} from '../../../models/money';
import {formatNumber, formatRank} from '../../../models/number';
import type {EvaluatedMatch} from '../../../models/priceSheetResults';
import {joinDetails} from '../../../models/text';
import {spacing} from '../../../theme/layout';

function MatchCardContent({match}: {match: EvaluatedMatch}) {
  const navigation = useRootNavigation();
  const {row, product, restriction, evaluation} = match;
  const {currency, packSize, salesEstimate} = product;
  const isRankFailed = evaluation.failedThresholds.includes('maxRank');

  function openProduct(): void {
    navigation.navigate('ProductDetail', {
      asin: product.asin,
      catalogProduct: product,
      condition: product.condition,
      shelfPrice: row.unitCost ?? undefined,
    });
  }

  return (
    <Touchable onPress={openProduct}>
      <Card style={styles.card}>
        <SummaryRow
          leading={<ProductImage url={product.imageUrl} />}
          title={product.title}
          subtitle={joinDetails([
            `Row ${row.rowNumber}`,
            formatRank(product.currentRank),
          ])}>
          <HeadlineFigure match={match} />
        </SummaryRow>
        <Row gap={6} style={styles.badges}>
          {meetsThresholds(evaluation) && (
            <Badge
              label="Meets targets"
              tone="success"
              icon="checkmark-circle"
            />
          )}
          {isRankFailed && (
            <Badge
              label={product.currentRank === null ? 'No rank' : 'Over max rank'}
              tone="danger"
              icon="flag"
            />
          )}
          <RestrictionBadge status={restriction.status} />
          {packSize !== null && (
            <Badge
              label={`Pack of ${packSize}`}
              tone="warning"
              icon="copy-outline"
            />
          )}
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
              label="Cost"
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

const styles = StyleSheet.create({
  card: {gap: spacing.small},
  badges: {flexWrap: 'wrap'},
  figures: {flexWrap: 'wrap', justifyContent: 'space-between'},
});
