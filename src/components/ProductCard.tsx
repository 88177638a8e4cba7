import {StyleSheet, View} from 'react-native';

import {formatRank} from '../models/number';
import {joinDetails} from '../models/text';
import {isOverMaxRank} from '../models/thresholds';
import {useAppSelector} from '../store/hooks';
import {selectParameters} from '../store/records.selectors';
import {spacing} from '../theme/layout';
import type {Product} from '../types/api';
import {AppText} from './AppText';
import {Badge} from './Badge';
import {Card} from './Card';
import {Icon} from './Icon';
import {PackBadge} from './PackBadge';
import {ProductImage} from './ProductImage';
import {Row} from './Row';
import {Touchable} from './Touchable';

export const PRODUCT_CARD_IMAGE_SIZE = 68;

interface ProductCardProps {
  product: Product;
  onPress: (product: Product) => void;
}

export function ProductCard({product, onPress}: ProductCardProps) {
  return (
    <Touchable onPress={() => onPress(product)}>
      <Card>
        <Row gap={spacing.gap}>
          <ProductImage url={product.imageUrl} size={PRODUCT_CARD_IMAGE_SIZE} />
          <View style={styles.details}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {product.title}
            </AppText>
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {joinDetails([product.brand, product.category]) || product.asin}
            </AppText>
            <Row gap={6} style={styles.badges}>
              <RankBadge product={product} />
              <PackBadge packSize={product.packSize} />
            </Row>
          </View>
          <Icon name="chevron-forward" size={18} />
        </Row>
      </Card>
    </Touchable>
  );
}

function RankBadge({product}: {product: Product}) {
  const parameters = useAppSelector(selectParameters);
  const label = formatRank(product.currentRank);
  if (isOverMaxRank(product, parameters)) {
    return <Badge label={label} tone="danger" icon="flag" />;
  }
  const tone = product.currentRank === null ? 'neutral' : 'accent';
  return <Badge label={label} tone={tone} />;
}

const styles = StyleSheet.create({
  details: {flex: 1, gap: 2},
  badges: {flexWrap: 'wrap', marginTop: 2},
});
