import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/ui/AppText';
import {Badge} from '../../../components/ui/Badge';
import {CardRow} from '../../../components/ui/GroupedCard';
import {Row} from '../../../components/ui/Row';
import {Touchable} from '../../../components/ui/Touchable';
import {evaluatePurchase} from '../../../models/pricing/evaluation';
import {formatMoney} from '../../../models/pricing/money';
import type {Verdict} from '../../../models/verdict/verdict';
import type {Offer} from '../../../types/api';
import {AlternativeProfit} from '../profit/AlternativeProfit';
import {describeOffer} from './offerText';

interface OfferRowProps {
  offer: Offer;
  verdict: Verdict;
  onPress: () => void;
}

export function OfferRow({offer, verdict, onPress}: OfferRowProps) {
  const {listing, inputs} = verdict;
  const {currency} = listing.product;
  const detailText = describeOffer(offer);
  const evaluation = evaluatePurchase(
    listing,
    {...inputs, sellPrice: offer.price},
    verdict,
  );

  return (
    <Touchable onPress={onPress}>
      <CardRow style={styles.row}>
        <Row>
          <Row gap={6} style={styles.badges}>
            <AppText variant="bodyStrong" style={styles.price}>
              {formatMoney(offer.price, currency)}
            </AppText>
            <SellerBadge offer={offer} />
            {offer.isBuyBoxWinner && <Badge label="Buy box" tone="success" />}
          </Row>
          <AlternativeProfit evaluation={evaluation} currency={currency} />
        </Row>
        {detailText !== '' && (
          <AppText variant="footnote" color="textMuted">
            {detailText}
          </AppText>
        )}
      </CardRow>
    </Touchable>
  );
}

function SellerBadge({offer}: {offer: Offer}) {
  if (offer.isAmazon) {
    return <Badge label="Amazon" tone="warning" />;
  }
  return offer.isFba ? (
    <Badge label="FBA" tone="accent" />
  ) : (
    <Badge label="Seller" tone="neutral" />
  );
}

const styles = StyleSheet.create({
  row: {gap: 2},
  badges: {flex: 1, flexWrap: 'wrap', rowGap: 2},
  price: {marginRight: 2, fontVariant: ['tabular-nums']},
});
