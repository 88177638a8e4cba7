import {compact} from 'es-toolkit';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {useIsLargeText} from '../../hooks/useFontScale';
import {formatMoney, formatSignedMoney} from '../../models/pricing/money';
import {getKnownValue} from '../../models/product/remoteData';
import {
  getRecommendedMaxPrice,
  type Verdict,
} from '../../models/verdict/verdict';
import {spacing} from '../../theme/layout';
import type {Product} from '../../types/api';
import {formatRank} from '../../utils/number';
import {joinDetails} from '../../utils/text';
import {AppText} from '../ui/AppText';
import {ListRow} from '../ui/ListRow';
import {Row} from '../ui/Row';
import {markApproximation} from './costText';
import {ProductImage} from './ProductImage';
import {VerdictBadge} from './VerdictBadge';
import {
  describeMaxPriceBasis,
  describeOverrides,
  describeReasons,
  formatVerdictAmount,
} from './verdictText';

interface ProductRowProps {
  product: Product;
  /** Null while the product has not been judged. */
  verdict: Verdict | null;
  /** Replaces the product's title, for example with a variation's size. */
  title?: string;
  /** Replaces the rank and price under the title, for example "Scan 14". */
  caption?: string;
  /** Puts the reason on its own line, below a long `caption`. */
  hasReasonLine?: boolean;
  /** Extends the title over the verdict, which moves down beside the caption. */
  hasWideTitle?: boolean;
  maxTitleLines?: number;
  onPress: () => void;
}

/** A product with its price, verdict and first reason, as a row of a grouped card. */
export function ProductRow({
  product,
  verdict,
  title = product.title,
  caption = describeRankAndPrice(product, verdict),
  hasReasonLine,
  hasWideTitle,
  maxTitleLines = 2,
  onPress,
}: ProductRowProps) {
  const reasonText =
    verdict &&
    joinDetails([
      describeReasons(verdict)[0]?.shortText,
      describeOverrides(verdict),
    ]);
  const details = compact([caption, reasonText]);
  const subtitle = hasReasonLine ? details.join('\n') : joinDetails(details);
  // Large text needs the row's full width, so the verdict moves below it.
  const isStacked = useIsLargeText();
  const figure = verdict && (
    <VerdictFigure verdict={verdict} isInline={isStacked} />
  );
  const captionProps =
    hasWideTitle && !isStacked
      ? {detail: <CaptionRow caption={subtitle}>{figure}</CaptionRow>}
      : {subtitle, detail: isStacked && figure};
  return (
    <ListRow
      leading={<ProductImage url={product.imageUrl} />}
      title={title}
      maxTitleLines={maxTitleLines}
      maxSubtitleLines={hasReasonLine ? 5 : 3}
      onPress={onPress}
      {...captionProps}>
      {!isStacked && !hasWideTitle && figure}
    </ListRow>
  );
}

/** For example "#18,420 · $25.00". */
export function describeRankAndPrice(
  product: Product,
  verdict: Verdict | null,
): string {
  const price = verdict && getKnownValue(verdict.listing.price);
  return joinDetails([
    product.currentRank !== null && formatRank(product.currentRank),
    price && formatMoney(price.amount, product.currency),
  ]);
}

function CaptionRow({caption, children}: PropsWithChildren<{caption: string}>) {
  return (
    <Row>
      <AppText variant="caption" color="textMuted" style={styles.caption}>
        {caption}
      </AppText>
      {children}
    </Row>
  );
}

interface VerdictFigureProps {
  verdict: Verdict;
  /** Puts the figure beside the badge instead of below it. */
  isInline: boolean;
}

function VerdictFigure({verdict, isInline}: VerdictFigureProps) {
  const lines = verdict.status === 'skip' ? [] : listFigureLines(verdict);
  return (
    <View style={isInline ? styles.inlineFigure : styles.figure}>
      <VerdictBadge verdict={verdict} />
      {lines.map(line => (
        <AppText key={line} variant="footnote" color="textMuted">
          {line}
        </AppText>
      ))}
    </View>
  );
}

/** Returns the profit, or else "Pay up to" and what it is a limit for. */
function listFigureLines(verdict: Verdict): string[] {
  const {currency} = verdict.listing.product;
  const {profit, fees} = verdict.evaluation;
  if (profit) {
    const profitText = formatSignedMoney(profit.profitPerUnit, currency);
    return [markApproximation(profitText, fees?.isExact)];
  }
  const maxPrice = getRecommendedMaxPrice(verdict);
  if (!maxPrice) {
    return [];
  }
  return compact([
    `up to ${formatVerdictAmount(maxPrice, verdict)}`,
    describeMaxPriceBasis(verdict),
  ]);
}

const styles = StyleSheet.create({
  caption: {flex: 1},
  figure: {alignItems: 'flex-end', gap: 3},
  inlineFigure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
    paddingTop: spacing.tiny,
  },
});
