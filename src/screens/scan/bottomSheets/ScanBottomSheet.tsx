import {SellerLinkBottomSheet} from '../../../components/sellerLink/SellerLinkBottomSheet';
import type {PendingPurchase, Scan} from '../../../models/scans/scan';
import {CostsBottomSheet} from './CostsBottomSheet';
import {PendingPurchaseBottomSheet} from './PendingPurchaseBottomSheet';
import {SourcingBottomSheet} from './SourcingBottomSheet';
import {TripBottomSheet} from './TripBottomSheet';

export type OpenBottomSheet =
  | {name: 'trip' | 'sourcing' | 'costs' | 'sellerLink'}
  // Without `purchase`, it records a new one.
  | {name: 'purchase'; scan: Scan; purchase?: PendingPurchase};

interface ScanBottomSheetProps {
  bottomSheet: OpenBottomSheet;
  onClose: () => void;
}

export function ScanBottomSheet({bottomSheet, onClose}: ScanBottomSheetProps) {
  switch (bottomSheet.name) {
    case 'trip':
      return <TripBottomSheet onClose={onClose} />;
    case 'sourcing':
      return <SourcingBottomSheet onClose={onClose} />;
    case 'costs':
      return <CostsBottomSheet onClose={onClose} />;
    case 'sellerLink':
      return <SellerLinkBottomSheet onClose={onClose} />;
    case 'purchase':
      return (
        <PendingPurchaseBottomSheet
          scan={bottomSheet.scan}
          savedPurchase={bottomSheet.purchase}
          onClose={onClose}
        />
      );
  }
}
