import {
  describeRankAndPrice,
  ProductRow,
} from '../../../components/product/ProductRow';
import type {Verdict} from '../../../models/verdict/verdict';
import type {Product} from '../../../types/api';
import {joinDetails} from '../../../utils/text';

interface SearchResultRowProps {
  verdict: Verdict;
  onSelect: (product: Product) => void;
}

/** A listing to choose from, with the brand, category and pack size that tell it from the others. */
export function SearchResultRow({verdict, onSelect}: SearchResultRowProps) {
  const {product} = verdict.listing;
  const {title, packSize, brand, category} = product;
  const isBrandInTitle = brand !== null && title.startsWith(brand);
  const lines = [
    joinDetails([
      packSize !== null && `Pack of ${packSize}`,
      !isBrandInTitle && brand,
      category,
    ]),
    describeRankAndPrice(product, verdict),
  ];
  return (
    <ProductRow
      product={product}
      verdict={verdict}
      caption={lines.filter(Boolean).join('\n')}
      hasReasonLine
      hasWideTitle
      onPress={() => onSelect(product)}
    />
  );
}
