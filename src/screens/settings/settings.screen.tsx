import {useState} from 'react';

import {BottomSheetModal} from '../../components/bottomSheet/BottomSheetModal';
import {SellerLinkBottomSheet} from '../../components/sellerLink/SellerLinkBottomSheet';
import {SyncNotices} from '../../components/sync/SyncNotices';
import {Screen} from '../../components/ui/screen/Screen';
import {ScreenScrollView} from '../../components/ui/screen/ScreenContent';
import {
  DeleteAccountBottomSheet,
  SignOutBottomSheet,
  UnlinkBottomSheet,
} from './components/AccountBottomSheets';
import {AccountSection} from './components/AccountSection';
import {AppearanceSection} from './components/AppearanceSection';
import {ParameterSections} from './components/ParameterSections';
import {SellerLinkSection} from './components/SellerLinkSection';

type BottomSheetName = 'link' | 'unlink' | 'signOut' | 'deleteAccount';

export function SettingsScreen() {
  const [sheetName, setBottomSheetName] = useState<BottomSheetName | null>(
    null,
  );
  const closeBottomSheet = () => setBottomSheetName(null);

  return (
    <Screen title="Settings">
      <ScreenScrollView>
        <SyncNotices />
        <SellerLinkSection
          onLink={() => setBottomSheetName('link')}
          onUnlink={() => setBottomSheetName('unlink')}
        />
        <ParameterSections />
        <AppearanceSection />
        <AccountSection
          onSignOut={() => setBottomSheetName('signOut')}
          onDeleteAccount={() => setBottomSheetName('deleteAccount')}
        />
      </ScreenScrollView>
      <BottomSheetModal isOpen={sheetName !== null} onClose={closeBottomSheet}>
        {sheetName === 'link' && (
          <SellerLinkBottomSheet onClose={closeBottomSheet} />
        )}
        {sheetName === 'unlink' && (
          <UnlinkBottomSheet onClose={closeBottomSheet} />
        )}
        {sheetName === 'signOut' && <SignOutBottomSheet />}
        {sheetName === 'deleteAccount' && <DeleteAccountBottomSheet />}
      </BottomSheetModal>
    </Screen>
  );
}
