import {StyleSheet, View} from 'react-native';

import {isOverMaxRank} from '../../models/pricing/thresholds';
import {useAppSelector} from '../../store/hooks';
import {selectParameters} from '../../store/records.selectors';
import {spacing} from '../../theme/layout';
import type {Product} from '../../types/api';
import {formatRank} from '../../utils/number';
import {joinDetails} from '../../utils/text';
import {AppText} from '../ui/AppText';
import {Badge} from '../ui/Badge';
import {Card} from '../ui/Card';
import {Icon} from '../ui/Icon';
import {Row} from '../ui/Row';
import {Touchable} from '../ui/Touchable';
import {PackBadge} from './PackBadge';
import {ProductImage} from './ProductImage';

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
