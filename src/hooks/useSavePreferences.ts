import {usePlatform} from '../context/platform.context';
import type {Preferences} from '../models/preferences';
import {useAppDispatch} from '../store/hooks';
import {savePreferences} from '../store/profile.thunks';

/** A preference applies even if storing it fails, so the failure is only reported. */
export function useSavePreferences(): (changes: Partial<Preferences>) => void {
  const {crashReporter} = usePlatform();
  const dispatch = useAppDispatch();

  return changes => {
    dispatch(savePreferences(changes)).catch(crashReporter.reportError);
  };
}
