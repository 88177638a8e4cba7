import {SellerLinkSheet} from '../../../components/sellerLink/SellerLinkSheet';
import type {Condition, ProductDetail} from '../../../types/api';
import {EbaySheet} from '../ebay/EbaySheet';
import {RankHistorySheet} from '../rankHistory/RankHistorySheet';
import type {ProfitCalculator} from '../useProfitCalculator';
import {AddItemSheet} from './AddItemSheet';
import {ConditionSheet} from './ConditionSheet';
import {OffersSheet} from './OffersSheet';
import {PackSheet} from './PackSheet';

export type ProductSheetName =
  | 'addItem'
  | 'condition'
  | 'ebay'
  | 'offers'
  | 'pack'
  | 'rankHistory'
  | 'sellerLink';

interface ProductSheetProps {
  name: ProductSheetName | null;
  calculator: ProfitCalculator;
  detail: ProductDetail | undefined;
  condition: Condition;
  onConditionChange: (condition: Condition) => void;
  onClose: () => void;
}

export function ProductSheet({
  name,
  calculator,
  detail,
  condition,
  onConditionChange,
  onClose,
}: ProductSheetProps) {
  const {product} = calculator;
  switch (name) {
    case 'addItem':
      return (
        <AddItemSheet
          calculator={calculator}
          condition={condition}
          onConditionChange={onConditionChange}
          onClose={onClose}
        />
      );
    case 'condition':
      return (
        <ConditionSheet
          product={product}
          condition={condition}
          onSelect={selectedCondition => {
            onConditionChange(selectedCondition);
            onClose();
          }}
        />
      );
    case 'ebay':
      return <EbaySheet asin={product.asin} condition={condition} />;
    case 'offers':
      return (
        detail?.offerSummary && (
          <OffersSheet
            summary={detail.offerSummary}
            currency={product.currency}
            onSelect={offer => {
              calculator.setSellPrice(offer.price);
              onClose();
            }}
          />
        )
      );
    case 'pack':
      return <PackSheet calculator={calculator} onClose={onClose} />;
    case 'rankHistory':
      return <RankHistorySheet product={product} />;
    case 'sellerLink':
      return <SellerLinkSheet onClose={onClose} />;
    default:
      return null;
  }
}
