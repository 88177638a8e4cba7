import {useState} from 'react';

import type {IconAction} from '../IconButton';
import {HeaderSearchField} from './HeaderSearchField';

/** Returns a header `action` that shows and hides a search `field`, and the `query` typed in it. */
export function useHeaderSearch(label: string) {
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');

  function closeSearch(): void {
    setIsOpen(false);
    setText('');
  }

  const action: IconAction = isOpen
    ? {icon: 'close', label: 'Close search', onPress: closeSearch}
    : {icon: 'search-outline', label, onPress: () => setIsOpen(true)};
  const field = isOpen && (
    <HeaderSearchField
      label={label}
      autoFocus
      value={text}
      onChange={setText}
    />
  );
  return {isOpen, query: text.trim(), action, field};
}
