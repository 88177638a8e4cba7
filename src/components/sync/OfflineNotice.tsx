import {useIsOnline} from '../../hooks/useIsOnline';
import {Notice} from '../ui/feedback/Notice';

/** `consequence` says what being offline means on this screen. */
export function OfflineNotice({consequence}: {consequence: string}) {
  if (useIsOnline()) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      text={`You're offline. ${consequence}`}
    />
  );
}
