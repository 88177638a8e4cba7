import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {ProductImage} from '../../../components/product/ProductImage';
import {AppText} from '../../../components/ui/AppText';
import {Icon} from '../../../components/ui/Icon';
import {Row} from '../../../components/ui/Row';
import {Touchable} from '../../../components/ui/Touchable';
import {useOpenLink} from '../../../hooks/useOpenLink';
import {spacing} from '../../../theme/layout';
import type {Product} from '../../../types/api';
import {joinDetails} from '../../../utils/text';

/** A product's image, title, ASIN and category, with a link to its Amazon page. */
export function ProductSummary({product}: {product: Product}) {
  const openLink = useOpenLink();
  const [isTitleExpanded, setIsTitleExpanded] = useState(false);

  return (
    <Row gap={spacing.gap} align="flex-start">
      <ProductImage url={product.imageUrl} size={64} />
      <View style={styles.details}>
        <Touchable
          aria-expanded={isTitleExpanded}
          onPress={() => setIsTitleExpanded(!isTitleExpanded)}>
          <AppText
            variant="control"
            numberOfLines={isTitleExpanded ? undefined : 2}
            style={styles.title}>
            {product.title}
          </AppText>
        </Touchable>
        <Row gap={5}>
          <AppText
            variant="footnote"
            color="textMuted"
            selectable
            style={styles.identifiers}>
            {joinDetails([product.asin, product.category])}
          </AppText>
          <Touchable
            aria-label="Open on Amazon"
            hitSlop={spacing.card}
            onPress={() => openLink(product.listingUrl)}>
            <Icon name="open-outline" size={16} color="accent" />
          </Touchable>
        </Row>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  details: {flex: 1, gap: 3, alignSelf: 'center'},
  title: {lineHeight: 20},
  identifiers: {flexShrink: 1},
});
