import {BottomSheet} from '../../../../components/bottomSheet/BottomSheet';
import {ProductRow} from '../../../../components/product/ProductRow';
import {GroupedCard} from '../../../../components/ui/GroupedCard';
import {useOpenProduct} from '../../../../hooks/products/useOpenProduct';
import {useRootNavigation} from '../../../../hooks/useRootNavigation';
import {
  type EvaluatedRow,
  getRowInputs,
} from '../../../../models/priceSheets/priceSheetResults';
import {formatMoney} from '../../../../models/pricing/money';
import type {Verdict} from '../../../../models/verdict/verdict';
import {useAppSelector} from '../../../../store/hooks';
import {selectCurrency} from '../../../../store/profile.slice';
import type {PriceSheet, Product, RowResult} from '../../../../types/api';
import {formatNumber, formatPercent} from '../../../../utils/number';
import {joinDetails} from '../../../../utils/text';
import {FileRow} from '../FileRow';

interface RowProps {
  priceSheet: PriceSheet;
  evaluatedRow: EvaluatedRow;
}

export function ResultRow({
  priceSheet,
  evaluatedRow: {row, verdict},
  onChooseListing,
}: RowProps & {onChooseListing: () => void}) {
  const accountCurrency = useAppSelector(selectCurrency);
  const openListing = useOpenListing(priceSheet, row);
  if (verdict === null) {
    return (
      <FileRow row={row} currency={priceSheet.currency ?? accountCurrency} />
    );
  }
  const {product} = verdict.listing;
  return (
    <ProductRow
      product={product}
      verdict={verdict}
      caption={describeRow(row, verdict)}
      hasReasonLine
      hasWideTitle
      onPress={
        row.matches.length > 1 ? onChooseListing : () => openListing(product)
      }
    />
  );
}

/** Lets the user choose among the listings that one row's code matches. */
export function ListingsBottomSheet({
  priceSheet,
  evaluatedRow: {row, listingVerdicts},
  onClose,
}: RowProps & {onClose: () => void}) {
  const openListing = useOpenListing(priceSheet, row);
  return (
    <BottomSheet
      title="Which listing is it?"
      subtitle={joinDetails([`Row ${row.rowNumber}`, row.description])}>
      <GroupedCard isInset>
        {listingVerdicts.map(verdict => (
          <ProductRow
            key={verdict.listing.product.asin}
            product={verdict.listing.product}
            verdict={verdict}
            // These titles often differ only at the end, such as in the pack size.
            maxTitleLines={4}
            hasReasonLine
            onPress={() => {
              onClose();
              openListing(verdict.listing.product);
            }}
          />
        ))}
      </GroupedCard>
    </BottomSheet>
  );
}

/** Returns a function that opens a product with the cost and supplier of `row`. */
function useOpenListing({supplier}: PriceSheet, row: RowResult) {
  const accountCurrency = useAppSelector(selectCurrency);
  const navigation = useRootNavigation();
  const openProduct = useOpenProduct();
  return (product: Product) => {
    if (product.currency === accountCurrency) {
      openProduct(product, {
        inputs: getRowInputs(row),
        supplier: supplier ?? '',
      });
    } else {
      // After a change of marketplace, the row's cost and product are another store's.
      navigation.navigate('ProductDetail', {asin: product.asin, inputs: {}});
    }
  };
}

/** Returns "Row 4 · Cost $10.00" and, for a Buy, a line such as "70% ROI · 411 a month". */
function describeRow(
  {rowNumber, unitCost}: RowResult,
  {status, evaluation, listing: {product}}: Verdict,
): string {
  const roiPercent = evaluation.profit?.roiPercent;
  const {salesEstimate, currency} = product;
  const costLine = joinDetails([
    `Row ${rowNumber}`,
    unitCost === null ? 'No cost' : `Cost ${formatMoney(unitCost, currency)}`,
  ]);
  const returnLine = joinDetails([
    roiPercent && `${formatPercent(roiPercent)} ROI`,
    salesEstimate !== null && `${formatNumber(salesEstimate)} a month`,
  ]);
  return status === 'buy' && returnLine
    ? `${costLine}\n${returnLine}`
    : costLine;
}
