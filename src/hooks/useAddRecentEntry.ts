import {uniq} from 'es-toolkit';

import {useAppSelector} from '../store/hooks';
import {selectPreferences} from '../store/profile.slice';
import {useSavePreferences} from './useSavePreferences';

const MAX_RECENT_ENTRY_COUNT = 6;

/** Returns a function that puts an entry first in the preference `listName`. */
export function useAddRecentEntry(
  listName: 'recentSearches' | 'recentlyViewedAsins',
) {
  const entries = useAppSelector(state => selectPreferences(state)[listName]);
  const savePreferences = useSavePreferences();

  return function addRecentEntry(entry: string): void {
    savePreferences({
      [listName]: uniq([entry, ...entries]).slice(0, MAX_RECENT_ENTRY_COUNT),
    });
  };
}
