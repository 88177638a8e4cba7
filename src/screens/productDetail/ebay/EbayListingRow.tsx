import {StyleSheet, View} from 'react-native';

import {ProductImage} from '../../../components/product/ProductImage';
import {AppText} from '../../../components/ui/AppText';
import {Placeholder} from '../../../components/ui/feedback/Placeholder';
import {Icon} from '../../../components/ui/Icon';
import {Row} from '../../../components/ui/Row';
import {Touchable} from '../../../components/ui/Touchable';
import {spacing} from '../../../theme/layout';
import type {Currency, EbayListing} from '../../../types/api';
import {describeListing, formatTotalPrice} from './ebayText';

/** As tall as the three lines of text, so that every row has one height. */
const IMAGE_SIZE = 52;

interface EbayListingRowProps {
  listing: EbayListing;
  currency: Currency;
  onPress: () => void;
}

export function EbayListingRow({
  listing,
  currency,
  onPress,
}: EbayListingRowProps) {
  return (
    <Touchable
      role="link"
      accessibilityHint="Opens the listing on eBay"
      onPress={onPress}>
      <Row>
        <ProductImage url={listing.imageUrl} size={IMAGE_SIZE} />
        <View style={styles.text}>
          <AppText variant="captionStrong" numberOfLines={2}>
            {listing.title}
          </AppText>
          <AppText variant="footnote" color="textMuted">
            {describeListing(listing, currency)}
          </AppText>
        </View>
        <View style={styles.price}>
          <AppText variant="bodyStrong">
            {formatTotalPrice(listing, currency)}
          </AppText>
          <Icon name="open-outline" size={17} />
        </View>
      </Row>
    </Touchable>
  );
}

export function EbayListingPlaceholder() {
  return (
    <Row>
      <Placeholder width={IMAGE_SIZE} height={IMAGE_SIZE} />
      <View style={[styles.text, styles.placeholderText]}>
        <Placeholder width="90%" />
        <Placeholder width="55%" height={11} />
      </View>
      <Placeholder width={64} />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, marginLeft: spacing.tiny},
  price: {alignItems: 'flex-end', gap: 2},
  placeholderText: {gap: spacing.small},
});
