import {useEffect, useState} from 'react';

import {usePlatform} from '../../context/platform.context';
import {BottomSheetModal} from '../bottomSheet/BottomSheetModal';
import {SellerLinkBottomSheet} from './SellerLinkBottomSheet';

const SELLER_LINK_URL = 'aisleworth://seller-link';

/** Starts linking when the server's /seller-link/login page opens the app. */
export function SellerLinkDeepLink() {
  const {subscribeToDeepLinks} = usePlatform();
  const [isOpen, setIsOpen] = useState(false);
  const closeBottomSheet = () => setIsOpen(false);

  useEffect(
    () =>
      subscribeToDeepLinks(url => {
        if (url.startsWith(SELLER_LINK_URL)) {
          setIsOpen(true);
        }
      }),
    [subscribeToDeepLinks],
  );

  return (
    <BottomSheetModal isOpen={isOpen} onClose={closeBottomSheet}>
      <SellerLinkBottomSheet onClose={closeBottomSheet} />
    </BottomSheetModal>
  );
}
