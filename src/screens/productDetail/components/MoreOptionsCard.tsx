import {formatCostFormula} from '../../../components/product/costText';
import {OwnPurchasesRow} from '../../../components/sales/OwnershipRows';
import {GroupedCard} from '../../../components/ui/GroupedCard';
import {ListRow} from '../../../components/ui/ListRow';
import {isCostAdjusted} from '../../../models/pricing/shelfPrice';
import type {Verdict} from '../../../models/verdict/verdict';
import type {BuyItem} from '../../../types/api';
import type {InputEditor} from '../inputs/useInputEditor';
import {describeVariation} from '../variations/variationText';
import {OtherChannelRow} from './OtherChannelRow';
import type {ProductBottomSheetName} from './ProductBottomSheet';

interface MoreOptionsCardProps {
  verdict: Verdict;
  editor: InputEditor;
  lastPurchase: BuyItem | undefined;
  onOpenBottomSheet: (name: ProductBottomSheetName) => void;
}

export function MoreOptionsCard({
  verdict,
  editor,
  lastPurchase,
  onOpenBottomSheet,
}: MoreOptionsCardProps) {
  const {product} = verdict.listing;
  const unitAdjustment = {
    ...verdict.evaluation.costAdjustment,
    unitsPerListing: 1,
  };

  return (
    <GroupedCard>
      {lastPurchase && (
        <OwnPurchasesRow
          lastPurchase={lastPurchase}
          onPress={() => onOpenBottomSheet('ownership')}
        />
      )}
      <OtherChannelRow
        verdict={verdict}
        inputs={editor.scanInputs}
        onSelect={fulfillmentChannel =>
          editor.changeScanInputs({fulfillmentChannel})
        }
      />
      {product.isRankShared && (
        <ListRow
          icon="git-branch-outline"
          title="Other sizes and colors"
          subtitle={`This one: ${describeVariation(product)}`}
          onPress={() => onOpenBottomSheet('variations')}
        />
      )}
      <ListRow
        icon="pricetag-outline"
        title="Discount and tax"
        subtitle={
          isCostAdjusted(unitAdjustment)
            ? formatCostFormula('Tag', unitAdjustment)
            : 'None for this product'
        }
        onPress={() => onOpenBottomSheet('discount')}
      />
    </GroupedCard>
  );
}
