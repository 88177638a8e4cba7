import {useRootNavigation} from '../../hooks/useRootNavigation';
import {getScanAsin, type Scan} from '../../models/scans/scan';
import type {VerdictAction} from '../../types/verdictAction';

/** Returns functions that open the screens that follow from a scan. */
export function useScanNavigation() {
  const navigation = useRootNavigation();

  /** Opens the scan's listing and runs `action`, or opens its several listings. */
  function openScan(scan: Scan, action?: VerdictAction): void {
    const asin = getScanAsin(scan);
    if (asin === null) {
      navigation.navigate('ProductResults', {scanId: scan.id});
    } else {
      navigation.navigate('ProductDetail', {asin, scanId: scan.id, action});
    }
  }

  function searchByTitle(scan: Scan): void {
    navigation.popTo('Tabs', {screen: 'Search', params: {scanId: scan.id}});
  }

  return {openScan, searchByTitle};
}
