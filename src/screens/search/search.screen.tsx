import {EmptyState} from '../../components/ui/feedback/EmptyState';
import {Screen} from '../../components/ui/screen/Screen';
import {useOpenProduct} from '../../hooks/useOpenProduct';
import type {TabScreenProps} from '../../types/navigation';
import {PriceSheetsSection} from '../priceSheets/components/list/PriceSheetsSection';
import {TitleSearch} from './components/TitleSearch';

export function SearchScreen({navigation}: TabScreenProps<'Search'>) {
  const openProduct = useOpenProduct();
  const openPriceSheets = () => navigation.navigate('PriceSheets');

  return (
    <Screen
      title="Search"
      actions={[
        {
          icon: 'document-text-outline',
          label: 'Price sheets',
          onPress: openPriceSheets,
        },
      ]}>
      <TitleSearch onSelect={openProduct}>
        <PriceSheetsSection />
        <EmptyState
          icon="search-outline"
          title="Find a listing by title"
          text="For products with no barcode, or when a scan finds nothing."
        />
      </TitleSearch>
    </Screen>
  );
}
