import {useIsOnline} from '../../hooks/useIsOnline';
import {Notice} from '../ui/feedback/Notice';

/** A notice that shows while offline. `detail` says what that means on this screen. */
export function OfflineNotice({detail}: {detail: string}) {
  if (useIsOnline()) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      text={`You're offline. ${detail}`}
    />
  );
}
