import {hasErrorCode} from '../../services/api/apiError';
import {useAppSelector} from '../../store/hooks';
import {selectSellerLink} from '../../store/profile.slice';
import {Notice} from '../ui/feedback/Notice';

interface RateLimitHintProps {
  error: unknown;
  onLink: () => void;
}

/** After "Busy", tells a user who shares the operator's rate limit that linking gives them their own. */
export function RateLimitHint({error, onLink}: RateLimitHintProps) {
  const {status} = useAppSelector(selectSellerLink);
  if (status === 'linked' || !hasErrorCode(error, 'rate_limited')) {
    return null;
  }
  return (
    <Notice
      tone="accent"
      icon="flash-outline"
      text="Unlinked accounts share one queue. Link yours for faster lookups."
      action={{label: 'Link', onPress: onLink}}
    />
  );
}
