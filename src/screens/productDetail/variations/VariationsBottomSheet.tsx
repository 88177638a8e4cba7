import {useInfiniteQuery} from '@tanstack/react-query';

import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {ProductRow} from '../../../components/product/ProductRow';
import {ErrorNotice} from '../../../components/sync/ErrorNotice';
import {ErrorState} from '../../../components/sync/ErrorState';
import {Button} from '../../../components/ui/Button';
import {EmptyState} from '../../../components/ui/feedback/EmptyState';
import {PlaceholderRows} from '../../../components/ui/feedback/PlaceholderRows';
import {GroupedCard} from '../../../components/ui/GroupedCard';
import {useCatalog} from '../../../hooks/products/useCatalog';
import {useProductVerdicts} from '../../../hooks/products/useProductVerdicts';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {useScanContext} from '../../../hooks/useTrip';
import type {Verdict} from '../../../models/verdict/verdict';
import {formatNumber} from '../../../utils/number';
import {describePriceAndOffers, describeVariation} from './variationText';

interface VariationsBottomSheetProps {
  /** The verdict of the open product. */
  verdict: Verdict;
  onClose: () => void;
}

export function VariationsBottomSheet({
  verdict,
  onClose,
}: VariationsBottomSheetProps) {
  const queries = useCatalog();
  const query = useInfiniteQuery(
    queries.getVariationsQuery(verdict.listing.product.asin),
  );
  const asins = query.data?.pages.flatMap(page => page.asins);
  const totalCount = query.data?.pages[0]?.totalCount ?? 0;

  if (asins === undefined) {
    return (
      <BottomSheet title="Variations">
        {query.isError ? (
          <ErrorState
            title="Couldn't load the variations"
            error={query.error}
            onRetry={query.refetch}
          />
        ) : (
          <PlaceholderRows rowCount={4} />
        )}
      </BottomSheet>
    );
  }
  if (totalCount < 2) {
    return (
      <BottomSheet title="Variations">
        <EmptyState
          icon="git-branch-outline"
          title="No others to show"
          text="Amazon didn't list them. Open the product on Amazon to see its options."
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      title="Variations"
      subtitle={`All ${formatNumber(totalCount)} share one rank and sales estimate.`}>
      <VariationList asins={asins} verdict={verdict} onClose={onClose} />
      <ErrorNotice error={query.error} />
      {query.hasNextPage && (
        <Button
          label="Show more"
          variant="secondary"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </BottomSheet>
  );
}

function VariationList({
  asins,
  verdict: openVerdict,
  onClose,
}: VariationsBottomSheetProps & {asins: string[]}) {
  const navigation = useRootNavigation();
  const {verdicts, error, retry} = useProductVerdicts(
    asins,
    useScanContext().inputs,
  );
  const openAsin = openVerdict.listing.product.asin;

  function openVariation(asin: string): void {
    onClose();
    if (asin !== openAsin) {
      navigation.push('ProductDetail', {asin});
    }
  }

  return (
    <>
      <ErrorNotice error={error} onRetry={retry} />
      <GroupedCard isInset>
        {verdicts.map(listedVerdict => {
          const {product} = listedVerdict.listing;
          const isOpen = product.asin === openAsin;
          const verdict = isOpen ? openVerdict : listedVerdict;
          const title = describeVariation(product);
          return (
            <ProductRow
              key={product.asin}
              product={product}
              verdict={verdict}
              title={isOpen ? `This one: ${title}` : title}
              caption={describePriceAndOffers(verdict)}
              hasReasonLine
              onPress={() => openVariation(product.asin)}
            />
          );
        })}
      </GroupedCard>
    </>
  );
}
