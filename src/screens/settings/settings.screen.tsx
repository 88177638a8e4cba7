import {useState} from 'react';

import {SheetModal} from '../../components/bottomSheet/BottomSheetModal';
import {SellerLinkSheet} from '../../components/sellerLink/SellerLinkSheet';
import {SyncNotices} from '../../components/sync/SyncNotices';
import {Screen} from '../../components/ui/screen/Screen';
import {ScreenScrollView} from '../../components/ui/screen/ScreenContent';
import {AccountSection} from './components/AccountSection';
import {
  DeleteAccountSheet,
  SignOutSheet,
  UnlinkSheet,
} from './components/AccountSheets';
import {AppearanceSection} from './components/AppearanceSection';
import {ParameterSections} from './components/ParameterSections';
import {SellerLinkSection} from './components/SellerLinkSection';

type SheetName = 'link' | 'unlink' | 'signOut' | 'deleteAccount';

export function SettingsScreen() {
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = () => setSheetName(null);

  return (
    <Screen title="Settings">
      <ScreenScrollView>
        <SyncNotices />
        <SellerLinkSection
          onLink={() => setSheetName('link')}
          onUnlink={() => setSheetName('unlink')}
        />
        <ParameterSections />
        <AppearanceSection />
        <AccountSection
          onSignOut={() => setSheetName('signOut')}
          onDeleteAccount={() => setSheetName('deleteAccount')}
        />
      </ScreenScrollView>
      <SheetModal isOpen={sheetName !== null} onClose={closeSheet}>
        {sheetName === 'link' && <SellerLinkSheet onClose={closeSheet} />}
        {sheetName === 'unlink' && <UnlinkSheet onClose={closeSheet} />}
        {sheetName === 'signOut' && <SignOutSheet />}
        {sheetName === 'deleteAccount' && <DeleteAccountSheet />}
      </SheetModal>
    </Screen>
  );
}
