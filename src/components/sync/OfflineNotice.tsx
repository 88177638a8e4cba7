import {useIsOnline} from '../../hooks/useIsOnline';
import {Notice} from '../ui/feedback/Notice';

/** `detail` says what being offline means on this screen. */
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
