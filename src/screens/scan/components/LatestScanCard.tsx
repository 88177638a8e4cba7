import {VerdictBanner} from '../../../components/product/VerdictBanner';
import {useCurrentScanResult} from '../../../hooks/useCurrentScanResult';
import type {Scan} from '../../../models/scans/scan';
import {NoMatchNotice} from './LookupNotice';
import {ScanRow} from './ScanRow';

/** The newest result of a continuous scan. */
export function LatestScanCard({scan}: {scan: Scan}) {
  const {verdict} = useCurrentScanResult(scan);
  if (verdict === null) {
    return <NoMatchNotice gtin={scan.gtins[0] ?? ''} />;
  }
  return (
    <>
      <VerdictBanner verdict={verdict} actionHandlers={{}} />
      <ScanRow scan={scan} />
    </>
  );
}
