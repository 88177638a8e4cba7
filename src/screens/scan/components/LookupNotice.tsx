import {Button} from '../../../components/ui/Button';
import {Notice} from '../../../components/ui/feedback/Notice';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {formatGtin, isStoreOrCouponCode} from '../../../models/barcode/barcode';
import type {PendingLookup} from '../../../models/scans/scan';
import {getErrorMessage} from '../../../services/api/errorMessage';
import type {LookupState} from '../useBarcodeLookup';

interface LookupNoticeProps {
  state: LookupState;
  onRetry: (gtins: string[]) => void;
  onDefer: (lookup: PendingLookup) => void;
}

export function LookupNotice({state, onRetry, onDefer}: LookupNoticeProps) {
  switch (state.status) {
    case 'noMatch':
      return <NoMatchNotice gtin={state.gtin} />;
    case 'failed':
      return (
        <>
          <Notice
            tone="danger"
            text={getErrorMessage(state.error)}
            action={{
              label: 'Retry',
              onPress: () => onRetry(state.lookup.gtins),
            }}
          />
          <Button
            label="Save this scan for later"
            variant="secondary"
            isCompact
            onPress={() => onDefer(state.lookup)}
          />
        </>
      );
    default:
      return null;
  }
}

export function NoMatchNotice({gtin}: {gtin: string}) {
  const navigation = useRootNavigation();
  return (
    <Notice
      tone="warning"
      icon="help-circle"
      text={
        isStoreOrCouponCode(gtin)
          ? "That's a store label or a coupon. Scan the maker's barcode."
          : `No listing for ${formatGtin(gtin)}`
      }
      action={{
        label: 'Search by title',
        onPress: () => navigation.navigate('Tabs', {screen: 'Search'}),
      }}
    />
  );
}
