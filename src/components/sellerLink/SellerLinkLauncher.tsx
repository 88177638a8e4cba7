import {type ReactNode, useState} from 'react';

import {BottomSheetModal} from '../bottomSheet/BottomSheetModal';
import {SellerLinkBottomSheet} from './SellerLinkBottomSheet';

/** Passes `children` the function that opens the seller link bottom sheet. */
export function SellerLinkLauncher({
  children,
}: {
  children: (openBottomSheet: () => void) => ReactNode;
}) {
  const [isOpen, setIsOpen] = useState(false);
  const closeBottomSheet = () => setIsOpen(false);
  return (
    <>
      {children(() => setIsOpen(true))}
      <BottomSheetModal isOpen={isOpen} onClose={closeBottomSheet}>
        <SellerLinkBottomSheet onClose={closeBottomSheet} />
      </BottomSheetModal>
    </>
  );
}
