import {usePlatform} from '../context/platform.context';
import type {Preferences} from '../models/preferences';
import {useAppDispatch} from '../store/hooks';
import {savePreferences} from '../store/profile.thunks';

/**
 * Returns a function that saves preferences. They apply even if storing fails,
 * so that failure is only reported.
 */
export function useSavePreferences(): (changes: Partial<Preferences>) => void {
  const {crashReporter} = usePlatform();
  const dispatch = useAppDispatch();

  return changes => {
    dispatch(savePreferences(changes)).catch(crashReporter.reportError);
  };
}
