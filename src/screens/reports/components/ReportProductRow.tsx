import type {PropsWithChildren} from 'react';

import {ProductImage} from '../../../components/product/ProductImage';
import {useMaxTitleLines} from '../../../components/product/useMaxTitleLines';
import {ListRow} from '../../../components/ui/ListRow';
import {useRootNavigation} from '../../../hooks/useRootNavigation';

interface ReportProductRowProps extends PropsWithChildren {
  asin: string | null;
  title: string;
  imageUrl: string | null;
  subtitle: string | null;
}

/** A row that opens its product, with `children` at the trailing edge. */
export function ReportProductRow({
  asin,
  imageUrl,
  ...rowProps
}: ReportProductRowProps) {
  const navigation = useRootNavigation();
  const maxTitleLines = useMaxTitleLines();
  return (
    <ListRow
      leading={<ProductImage url={imageUrl} />}
      maxTitleLines={maxTitleLines}
      onPress={
        asin ? () => navigation.navigate('ProductDetail', {asin}) : undefined
      }
      {...rowProps}
    />
  );
}
