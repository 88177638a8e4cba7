import {type ReactNode, useState} from 'react';

import {BottomSheetModal} from '../../components/bottomSheet/BottomSheetModal';
import {SellerLinkBottomSheet} from '../../components/sellerLink/SellerLinkBottomSheet';
import {SyncNotices} from '../../components/sync/SyncNotices';
import {Notice} from '../../components/ui/feedback/Notice';
import {Screen} from '../../components/ui/screen/Screen';
import {ScreenScrollView} from '../../components/ui/screen/ScreenContent';
import {useAppSelector} from '../../store/hooks';
import {selectSellerLink} from '../../store/profile.slice';
import {
  DeleteAccountBottomSheet,
  SignOutBottomSheet,
  UnlinkBottomSheet,
} from './components/AccountBottomSheets';
import {AccountSection} from './components/AccountSection';
import {AppearanceSection} from './components/AppearanceSection';
import {
  PostageBottomSheet,
  StorageBottomSheet,
} from './components/CostBottomSheets';
import {CostsSection} from './components/CostsSection';
import {ManageLinkBottomSheet} from './components/ManageLinkBottomSheet';
import {PurchasesSection} from './components/PurchasesSection';
import {SellerLinkSummary} from './components/SellerLinkSummary';
import {TargetsSection} from './components/TargetsSection';

type BottomSheetName =
  | 'link'
  | 'manageLink'
  | 'unlink'
  | 'storage'
  | 'postage'
  | 'signOut'
  | 'deleteAccount';

export function SettingsScreen() {
  const sellerLink = useAppSelector(selectSellerLink);
  const [bottomSheetName, setBottomSheetName] =
    useState<BottomSheetName | null>(null);
  const closeBottomSheet = () => setBottomSheetName(null);
  const startLinking = () => setBottomSheetName('link');

  const bottomSheets: Record<BottomSheetName, ReactNode> = {
    link: <SellerLinkBottomSheet onClose={closeBottomSheet} />,
    manageLink: (
      <ManageLinkBottomSheet
        onRelink={startLinking}
        onUnlink={() => setBottomSheetName('unlink')}
      />
    ),
    unlink: <UnlinkBottomSheet onClose={closeBottomSheet} />,
    storage: <StorageBottomSheet onClose={closeBottomSheet} />,
    postage: <PostageBottomSheet onClose={closeBottomSheet} />,
    signOut: <SignOutBottomSheet />,
    deleteAccount: <DeleteAccountBottomSheet />,
  };

  return (
    <Screen
      title="Settings"
      headerContent={
        <SellerLinkSummary
          onLink={startLinking}
          onManage={() => setBottomSheetName('manageLink')}
        />
      }>
      <ScreenScrollView>
        {sellerLink.status === 'expired' && (
          <Notice
            tone="warning"
            text="Relink to check restrictions."
            action={{label: 'Relink', onPress: startLinking}}
          />
        )}
        <SyncNotices />
        <CostsSection
          onEditStorage={() => setBottomSheetName('storage')}
          onEditPostage={() => setBottomSheetName('postage')}
        />
        <TargetsSection />
        <PurchasesSection />
        <AppearanceSection />
        <AccountSection
          onSignOut={() => setBottomSheetName('signOut')}
          onDeleteAccount={() => setBottomSheetName('deleteAccount')}
        />
      </ScreenScrollView>
      <BottomSheetModal
        isOpen={bottomSheetName !== null}
        onClose={closeBottomSheet}>
        {bottomSheetName && bottomSheets[bottomSheetName]}
      </BottomSheetModal>
    </Screen>
  );
}
