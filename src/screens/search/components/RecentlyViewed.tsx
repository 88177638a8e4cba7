import {ProductRow} from '../../../components/product/ProductRow';
import {EmptyState} from '../../../components/ui/feedback/EmptyState';
import {GroupedCard} from '../../../components/ui/GroupedCard';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import {useOpenProduct} from '../../../hooks/products/useOpenProduct';
import {useProductVerdicts} from '../../../hooks/products/useProductVerdicts';
import {useScanContext} from '../../../hooks/useTrip';
import {useAppSelector} from '../../../store/hooks';
import {selectPreferences} from '../../../store/profile.slice';

/** The last products that the user opened, with their verdicts as of now. */
export function RecentlyViewed() {
  const {recentlyViewedAsins} = useAppSelector(selectPreferences);
  const {verdicts} = useProductVerdicts(
    recentlyViewedAsins,
    useScanContext().inputs,
  );
  const openProduct = useOpenProduct();

  if (verdicts.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="Find any listing"
        text="Type a title, barcode or ASIN, or paste an Amazon link."
      />
    );
  }
  return (
    <>
      <SectionTitle title="Recently viewed" />
      <GroupedCard>
        {verdicts.map(verdict => {
          const {product} = verdict.listing;
          return (
            <ProductRow
              key={product.asin}
              product={product}
              verdict={verdict}
              caption={verdict.reasons.length > 0 ? '' : undefined}
              maxTitleLines={1}
              onPress={() => openProduct(product)}
            />
          );
        })}
      </GroupedCard>
    </>
  );
}
