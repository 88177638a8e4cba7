import {Keyboard, StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/ui/AppText';
import {Button} from '../../../components/ui/Button';
import {IconButton} from '../../../components/ui/IconButton';
import {Row} from '../../../components/ui/Row';
import {HeaderSearchField} from '../../../components/ui/screen/HeaderSearchField';
import {
  MIN_TITLE_LENGTH,
  parseSearchTerm,
  type SearchTerm,
  type SearchTermError,
} from '../../../models/barcode/searchTerm';
import {spacing} from '../../../theme/layout';

const MAX_TEXT_LENGTH = 2000;

const ERROR_MESSAGES: Record<SearchTermError, string> = {
  tooShort: `Type at least ${MIN_TITLE_LENGTH} characters.`,
  unreadableBarcode: 'Unreadable code, try again.',
  sharedUpc:
    'Many older paperbacks share this barcode. Type the ISBN inside the cover.',
  unknownLink: "That link isn't to a product on Amazon.com or Amazon.ca.",
};

interface SearchBarProps {
  text: string;
  onTextChange: (text: string) => void;
  /** Called with each submitted term, and with null when the field is cleared. */
  onSearch: (term: SearchTerm | null) => void;
}

/** The header's field for a title, barcode, ASIN or Amazon link. */
export function SearchBar({text, onTextChange, onSearch}: SearchBarProps) {
  const term = parseSearchTerm(text);

  function changeText(newText: string): void {
    onTextChange(newText);
    if (newText === '') {
      onSearch(null);
    }
  }

  function submitSearch(): void {
    if (term.type !== 'error') {
      Keyboard.dismiss();
      onSearch(term);
    }
  }

  return (
    <View style={styles.bar}>
      <HeaderSearchField
        label="Title, ASIN or Amazon link"
        placeholder="Title, ASIN or link"
        maxLength={MAX_TEXT_LENGTH}
        value={text}
        onChange={changeText}
        onSubmitEditing={submitSearch}
        trailing={
          <Row gap={0} style={styles.buttons}>
            {text !== '' && (
              <IconButton
                icon="close-circle"
                label="Clear text"
                onPress={() => changeText('')}
              />
            )}
            <Button
              label="Search"
              isCompact
              isDisabled={term.type === 'error'}
              onPress={submitSearch}
            />
          </Row>
        }
      />
      {text !== '' && term.type === 'error' && (
        <AppText variant="caption">{ERROR_MESSAGES[term.error]}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {gap: spacing.small},
  buttons: {padding: 3},
});
