import {useState} from 'react';

import {OfflineNotice} from '../../components/sync/OfflineNotice';
import {Screen} from '../../components/ui/screen/Screen';
import {ScreenScrollView} from '../../components/ui/screen/ScreenContent';
import {useOpenProduct} from '../../hooks/products/useOpenProduct';
import {useAddRecentEntry} from '../../hooks/useAddRecentEntry';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import type {SearchTerm} from '../../models/barcode/searchTerm';
import type {TabScreenProps} from '../../types/navigation';
import {PriceSheetsSection} from '../priceSheets/components/list/PriceSheetsSection';
import {RecentlyViewed} from './components/RecentlyViewed';
import {RecentSearches} from './components/RecentSearches';
import {SearchBar} from './components/SearchBar';
import {SearchResults} from './components/SearchResults';

export function SearchScreen({route}: TabScreenProps<'Search'>) {
  // A search for another scanned product starts with an empty field.
  return <SearchContent key={route.params?.scanId} />;
}

function SearchContent() {
  const navigation = useRootNavigation();
  const openProduct = useOpenProduct();
  const addRecentSearch = useAddRecentEntry('recentSearches');
  const [text, setText] = useState('');
  const [term, setTerm] = useState<SearchTerm | null>(null);

  function runSearch(newTerm: SearchTerm | null): void {
    if (newTerm?.type === 'asin') {
      setTerm(null);
      navigation.navigate('ProductDetail', {asin: newTerm.asin});
      return;
    }
    if (newTerm?.type === 'title') {
      setText(newTerm.title);
      addRecentSearch(newTerm.title);
    }
    setTerm(newTerm);
  }

  return (
    <Screen
      title="Search"
      pinnedContent={
        <SearchBar text={text} onTextChange={setText} onSearch={runSearch} />
      }>
      {term ? (
        <SearchResults
          term={term}
          onSelect={openProduct}
          onExactMatch={openProduct}
        />
      ) : (
        <ScreenScrollView>
          <OfflineNotice detail="Searching needs a connection." />
          <RecentSearches
            onSelect={title => runSearch({type: 'title', title})}
          />
          <PriceSheetsSection />
          <RecentlyViewed />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
