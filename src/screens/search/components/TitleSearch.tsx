import {type PropsWithChildren, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {SearchField} from '../../../components/forms/SearchField';
import {OfflineNotice} from '../../../components/sync/OfflineNotice';
import {AppText} from '../../../components/ui/AppText';
import {Button} from '../../../components/ui/Button';
import {Row} from '../../../components/ui/Row';
import {ScreenScrollView} from '../../../components/ui/screen/ScreenContent';
import {spacing} from '../../../theme/layout';
import type {Product} from '../../../types/api';
import {SearchResults} from './SearchResults';

const MIN_SEARCH_LENGTH = 3;
const MAX_SEARCH_LENGTH = 200;

interface TitleSearchProps extends PropsWithChildren {
  onSelect: (product: Product) => void;
}

/** A search field over its results. `children` show until the first search. */
export function TitleSearch({onSelect, children}: TitleSearchProps) {
  const [text, setText] = useState('');
  const [search, setSearch] = useState({text: '', submitCount: 0});
  const isTooShort = [...text.trim()].length < MIN_SEARCH_LENGTH;

  function changeText(newText: string): void {
    setText(newText);
    if (newText === '') {
      setSearch({text: '', submitCount: 0});
    }
  }

  function submitSearch(): void {
    if (!isTooShort) {
      Keyboard.dismiss();
      setSearch({text: text.trim(), submitCount: search.submitCount + 1});
    }
  }

  return (
    <>
      <View style={styles.bar}>
        <Row align="stretch">
          <SearchField
            label="Product title"
            isWide
            maxLength={MAX_SEARCH_LENGTH}
            value={text}
            onChange={changeText}
            onSubmitEditing={submitSearch}
          />
          <Button
            label="Search"
            isCompact
            isDisabled={isTooShort}
            onPress={submitSearch}
          />
        </Row>
        {text !== '' && isTooShort && (
          <AppText variant="caption" color="textMuted">
            {`Type at least ${MIN_SEARCH_LENGTH} characters.`}
          </AppText>
        )}
      </View>
      {search.text === '' ? (
        <ScreenScrollView>
          <OfflineNotice detail="Searching needs a connection." />
          {children}
        </ScreenScrollView>
      ) : (
        // A new key scrolls to the top, and repeats a search that had failed.
        <SearchResults
          key={search.submitCount}
          searchText={search.text}
          onSelect={onSelect}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.tiny,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
    paddingBottom: spacing.tiny,
  },
});
