import {useQuery} from '@tanstack/react-query';
import {sortBy} from 'es-toolkit';
import {useState} from 'react';

import {BottomSheetModal} from '../../../components/bottomSheet/BottomSheetModal';
import {ErrorState} from '../../../components/sync/ErrorState';
import {OfflineNotice} from '../../../components/sync/OfflineNotice';
import {AppText} from '../../../components/ui/AppText';
import {Badge} from '../../../components/ui/Badge';
import {EmptyState} from '../../../components/ui/feedback/EmptyState';
import {PlaceholderRows} from '../../../components/ui/feedback/PlaceholderRows';
import {ListRow} from '../../../components/ui/ListRow';
import {Screen} from '../../../components/ui/screen/Screen';
import {ScreenList} from '../../../components/ui/screen/ScreenContent';
import {TrailingFigure} from '../../../components/ui/SummaryRow';
import {useSession} from '../../../context/session.context';
import {formatMoney} from '../../../models/pricing/money';
import {getSummaryQuery} from '../../../services/sales.service';
import type {Currency, SkuSales} from '../../../types/api';
import type {RootScreenProps} from '../../../types/navigation';
import {formatNumber} from '../../../utils/number';
import {joinDetails} from '../../../utils/text';
import {SkuCostBottomSheet} from './SkuCostBottomSheet';

/** Lists a period's sales that match no purchase, and takes a unit cost for each SKU. */
export function SkuCostsScreen({
  navigation,
  route,
}: RootScreenProps<'SkuCosts'>) {
  const {currency, ...dateRange} = route.params;
  const {apiClient} = useSession();
  const query = useQuery(getSummaryQuery(apiClient, dateRange, currency));
  const [selectedSku, setSelectedSku] = useState<SkuSales | null>(null);
  const closeBottomSheet = () => setSelectedSku(null);

  function renderEmptyList() {
    if (query.isPending) {
      return <PlaceholderRows rowCount={3} />;
    }
    if (query.isError) {
      return (
        <ErrorState
          title="Couldn't load these sales"
          error={query.error}
          onRetry={query.refetch}
        />
      );
    }
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        tone="success"
        title="Every sale has a cost"
        text="All of this period's sales count in your profit."
        action={{label: 'Back to Reports', onPress: navigation.goBack}}
      />
    );
  }

  return (
    <Screen
      title={
        query.data?.uncostedUnitCount === 0
          ? 'Costs you entered'
          : 'Sales with no cost'
      }
      onBack={navigation.goBack}
      headerContent={
        <AppText variant="caption">
          None of your lists has these. Enter what one unit cost you, and its
          sales count in your profit.
        </AppText>
      }>
      <ScreenList
        isGrouped
        header={
          query.data && (
            <OfflineNotice detail="Saving a cost needs a connection." />
          )
        }
        data={sortBy(query.data?.skus ?? [], [sku => sku.unitCost !== null])}
        keyExtractor={({sku, asin}) => `${asin}:${sku}`}
        renderItem={({item}) => (
          <SkuRow
            sales={item}
            currency={currency}
            onPress={() => setSelectedSku(item)}
          />
        )}
        ListEmptyComponent={renderEmptyList()}
      />
      <BottomSheetModal
        isOpen={selectedSku !== null}
        onClose={closeBottomSheet}>
        {selectedSku && (
          <SkuCostBottomSheet
            sales={selectedSku}
            currency={currency}
            onClose={closeBottomSheet}
          />
        )}
      </BottomSheetModal>
    </Screen>
  );
}

interface SkuRowProps {
  sales: SkuSales;
  currency: Currency;
  onPress: () => void;
}

function SkuRow({sales, currency, onPress}: SkuRowProps) {
  const {sku, title, soldCount, refundedCount, netProceeds, unitCost} = sales;
  return (
    <ListRow
      title={title ?? sku}
      maxTitleLines={2}
      subtitle={joinDetails([
        soldCount > 0 && `${formatNumber(soldCount)} sold`,
        refundedCount > 0 && `${formatNumber(refundedCount)} refunded`,
        `${formatMoney(netProceeds, currency)} after fees`,
      ])}
      detail={
        <AppText variant="footnote" color="textMuted" numberOfLines={1}>
          {sku}
        </AppText>
      }
      onPress={onPress}>
      {unitCost === null ? (
        <Badge label="Add cost" tone="warning" icon="add" />
      ) : (
        <TrailingFigure
          value={formatMoney(unitCost, currency)}
          caption="cost each"
        />
      )}
    </ListRow>
  );
}
