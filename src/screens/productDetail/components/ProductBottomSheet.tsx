import type {PriceDetail} from '../../../components/product/ProductMetrics';
import {SellerLinkBottomSheet} from '../../../components/sellerLink/SellerLinkBottomSheet';
import type {Condition} from '../../../types/api';
import {EbayBottomSheet} from '../ebay/EbayBottomSheet';
import {RankHistoryBottomSheet} from '../rankHistory/RankHistoryBottomSheet';
import type {ProfitCalculator} from '../profit/useProfitForm';
import {AddItemBottomSheet} from './AddItemBottomSheet';
import {ConditionBottomSheet} from '../inputs/ConditionBottomSheet';
import {OffersBottomSheet} from './OffersBottomSheet';
import {PackBottomSheet} from '../inputs/PackBottomSheet';

export type ProductBottomSheetName =
  | 'addItem'
  | 'condition'
  | 'ebay'
  | 'offers'
  | 'pack'
  | 'rankHistory'
  | 'sellerLink';

interface ProductBottomSheetProps {
  name: ProductBottomSheetName | null;
  calculator: ProfitCalculator;
  detail: PriceDetail | undefined;
  condition: Condition;
  onConditionChange: (condition: Condition) => void;
  onClose: () => void;
}

export function ProductBottomSheet({
  name,
  calculator,
  detail,
  condition,
  onConditionChange,
  onClose,
}: ProductBottomSheetProps) {
  const {product} = calculator;
  switch (name) {
    case 'addItem':
      return (
        <AddItemBottomSheet
          calculator={calculator}
          condition={condition}
          onConditionChange={onConditionChange}
          onClose={onClose}
        />
      );
    case 'condition':
      return (
        <ConditionBottomSheet
          product={product}
          condition={condition}
          onSelect={selectedCondition => {
            onConditionChange(selectedCondition);
            onClose();
          }}
        />
      );
    case 'ebay':
      return <EbayBottomSheet asin={product.asin} condition={condition} />;
    case 'offers':
      return (
        detail?.offerSummary && (
          <OffersBottomSheet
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
      return <PackBottomSheet calculator={calculator} onClose={onClose} />;
    case 'rankHistory':
      return <RankHistoryBottomSheet product={product} />;
    case 'sellerLink':
      return <SellerLinkBottomSheet onClose={onClose} />;
    default:
      return null;
  }
}
