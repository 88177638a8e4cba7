import {useScanNavigation} from '../../../components/product/useScanNavigation';
import {Notice} from '../../../components/ui/feedback/Notice';
import {formatScanCode, type Scan} from '../../../models/scans/scan';
import {useAppSelector} from '../../../store/hooks';
import {selectScan} from '../../../store/scans/scans.selectors';
import type {LookupState} from '../useBarcodeLookup';

/** Says why the latest code opened no product. */
export function CodeNotice({lookupState}: {lookupState: LookupState}) {
  const {searchByTitle} = useScanNavigation();
  const getSearchAction = (scan: Scan) => ({
    label: 'Search by title',
    onPress: () => searchByTitle(scan),
  });

  switch (lookupState.status) {
    case 'queued':
      return <QueuedNotice scanId={lookupState.scan.id} />;
    case 'noMatch':
      return (
        <Notice
          tone="warning"
          icon="help-circle"
          text={`No listing for ${formatScanCode(lookupState.scan)}`}
          action={getSearchAction(lookupState.scan)}
        />
      );
    case 'storeLabel':
      return (
        <Notice
          tone="warning"
          icon="pricetag"
          text="That's a store label or a coupon. Scan the maker's barcode."
          action={getSearchAction(lookupState.scan)}
        />
      );
    case 'sharedUpc':
      return (
        <Notice
          tone="warning"
          icon="book"
          text="Many older paperbacks share this barcode. Scan or type the ISBN inside the cover."
        />
      );
    default:
      return null;
  }
}

/** Confirms that a code was saved, until it has been looked up. */
function QueuedNotice({scanId}: {scanId: string}) {
  const scan = useAppSelector(state => selectScan(state, scanId));
  if (scan?.asins !== null) {
    return null;
  }
  return (
    <Notice
      tone="accent"
      icon="hourglass-outline"
      text={`${formatScanCode(scan)} is saved for later`}
    />
  );
}
