import {compact, uniq} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';

import {ProductImage} from '../../../components/product/ProductImage';
import {IconTile} from '../../../components/ui/IconTile';
import {useColors} from '../../../context/appearance.context';
import {radius} from '../../../theme/layout';
import type {BuyItem} from '../../../types/api';

const CELL_COUNT = 4;
const CELL_SIZE = 30;
const CELL_GAP = 2;
export const THUMBNAIL_SIZE = 2 * CELL_SIZE + CELL_GAP;

/** Shows a list's only product image, or up to four of them in a grid. */
export function ListThumbnail({items}: {items: readonly BuyItem[]}) {
  const colors = useColors();
  const imageUrls = compact(uniq(items.map(item => item.imageUrl)));
  const [firstUrl] = imageUrls;

  if (firstUrl === undefined) {
    return <IconTile icon="bag-handle-outline" size={THUMBNAIL_SIZE} />;
  }
  if (imageUrls.length === 1) {
    return <ProductImage url={firstUrl} size={THUMBNAIL_SIZE} />;
  }
  const emptyCellStyle = [
    styles.emptyCell,
    {backgroundColor: colors.surfaceRaised},
  ];
  return (
    <View style={styles.grid}>
      {Array.from({length: CELL_COUNT}, (_, index) => {
        const url = imageUrls[index];
        return url ? (
          <ProductImage key={index} url={url} size={CELL_SIZE} />
        ) : (
          <View key={index} style={emptyCellStyle} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    width: THUMBNAIL_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: CELL_GAP,
  },
  emptyCell: {width: CELL_SIZE, height: CELL_SIZE, borderRadius: radius.badge},
});
