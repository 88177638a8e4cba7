import {useQuery} from '@tanstack/react-query';

import {GroupedCard} from '../../../../components/ui/GroupedCard';
import {ListRow} from '../../../../components/ui/ListRow';
import {SectionTitle} from '../../../../components/ui/SectionTitle';
import {useRootNavigation} from '../../../../hooks/useRootNavigation';
import {usePriceSheetApi} from '../../hooks/usePriceSheetApi';
import {PriceSheetRow, RECENT_PRICE_SHEET_COUNT} from './PriceSheetRow';

/** The Search tab's link to price sheets, with the most recent ones. */
export function PriceSheetsSection() {
  const navigation = useRootNavigation();
  const {data: priceSheets = []} = useQuery(usePriceSheetApi().listQuery);
  const seeAllAction = {
    label: 'See all',
    onPress: () => navigation.navigate('PriceSheets'),
  };

  return (
    <>
      <SectionTitle
        title="Price sheets"
        action={priceSheets.length > 0 ? seeAllAction : undefined}
      />
      <GroupedCard>
        <ListRow
          icon="cloud-upload-outline"
          title="Check a price sheet"
          titleColor="accent"
          subtitle="Find the rows that make money"
          onPress={seeAllAction.onPress}
        />
        {priceSheets.slice(0, RECENT_PRICE_SHEET_COUNT).map(priceSheet => (
          <PriceSheetRow key={priceSheet.id} priceSheet={priceSheet} isRecent />
        ))}
      </GroupedCard>
    </>
  );
}
