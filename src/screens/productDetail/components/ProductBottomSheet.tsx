import {OwnershipBottomSheet} from '../../../components/sales/OwnershipBottomSheet';
import {SellerLinkBottomSheet} from '../../../components/sellerLink/SellerLinkBottomSheet';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import type {OwnedProduct} from '../../../models/sales/ownedProduct';
import type {Verdict} from '../../../models/verdict/verdict';
import {EbayBottomSheet} from '../ebay/EbayBottomSheet';
import {ChannelBottomSheet} from '../inputs/ChannelBottomSheet';
import {ConditionBottomSheet} from '../inputs/ConditionBottomSheet';
import {DiscountBottomSheet} from '../inputs/DiscountBottomSheet';
import {PackBottomSheet} from '../inputs/PackBottomSheet';
import type {InputEditor} from '../inputs/useInputEditor';
import {RankHistoryBottomSheet} from '../rankHistory/RankHistoryBottomSheet';
import {VariationsBottomSheet} from '../variations/VariationsBottomSheet';
import {AddItemBottomSheet} from './AddItemBottomSheet';

export type ProductBottomSheetName =
  | 'addItem'
  | 'channel'
  | 'condition'
  | 'discount'
  | 'ebay'
  | 'ownership'
  | 'pack'
  | 'rankHistory'
  | 'sellerLink'
  | 'variations';

interface ProductBottomSheetProps {
  name: ProductBottomSheetName;
  verdict: Verdict;
  editor: InputEditor;
  ownedProduct: OwnedProduct | null;
  supplier: string | undefined;
  onClose: () => void;
}

/** Renders the bottom sheet of Product Detail that `name` identifies. */
export function ProductBottomSheet({
  name,
  verdict,
  editor,
  ownedProduct,
  supplier,
  onClose,
}: ProductBottomSheetProps) {
  const {product} = verdict.listing;
  const {costAdjustment} = verdict.evaluation;
  const inputs = editor.scanInputs;
  const navigation = useRootNavigation();

  switch (name) {
    case 'addItem':
      return (
        <AddItemBottomSheet
          verdict={verdict}
          inputs={inputs}
          supplier={supplier}
          onSaved={purchase => {
            editor.selectCondition(purchase.condition);
            onClose();
          }}
        />
      );
    case 'channel':
      return (
        <ChannelBottomSheet
          channel={inputs.fulfillmentChannel}
          onSelect={fulfillmentChannel => {
            editor.changeScanInputs({fulfillmentChannel});
            onClose();
          }}
        />
      );
    case 'condition':
      return (
        <ConditionBottomSheet
          verdict={verdict}
          inputs={inputs}
          onSelect={condition => {
            editor.selectCondition(condition);
            onClose();
          }}
        />
      );
    case 'discount':
      return (
        <DiscountBottomSheet
          values={costAdjustment}
          onApply={values => {
            editor.changeScanInputs(values);
            onClose();
          }}
        />
      );
    case 'ebay':
      return (
        <EbayBottomSheet asin={product.asin} condition={inputs.condition} />
      );
    case 'ownership':
      return (
        ownedProduct && (
          <OwnershipBottomSheet
            product={ownedProduct}
            onOpenList={listId => {
              onClose();
              navigation.push('ListDetail', {listId});
            }}
          />
        )
      );
    case 'pack':
      return (
        <PackBottomSheet
          packSize={product.packSize}
          unitsPerListing={costAdjustment.unitsPerListing}
          onConfirm={unitsPerListing => {
            editor.changeProductInputs({unitsPerListing});
            onClose();
          }}
        />
      );
    case 'rankHistory':
      return <RankHistoryBottomSheet product={product} />;
    case 'sellerLink':
      return <SellerLinkBottomSheet onClose={onClose} />;
    case 'variations':
      return <VariationsBottomSheet verdict={verdict} onClose={onClose} />;
  }
}
