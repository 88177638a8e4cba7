import {ConfirmBottomSheet} from '../../../components/confirmation/ConfirmBottomSheet';
import {Notice} from '../../../components/ui/feedback/Notice';
import {useSession} from '../../../context/session.context';
import {useShowToast} from '../../../context/toast.context';
import {deleteSellerLink} from '../../../services/sellerLink.service';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {saveSellerLink} from '../../../store/profile.thunks';
import {selectUnsyncedCount} from '../../../store/records.selectors';
import {formatCount} from '../../../utils/number';

export function UnlinkBottomSheet({onClose}: {onClose: () => void}) {
  const {apiClient} = useSession();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  async function unlinkSeller(): Promise<void> {
    await dispatch(saveSellerLink(await deleteSellerLink(apiClient)));
    onClose();
    showToast({text: 'Seller account unlinked'});
  }

  return (
    <ConfirmBottomSheet
      title="Unlink your seller account?"
      text="Your imported sales and stock will be deleted from Reports. Restrictions will show as unknown, and lookups will use Amazon.com. Your lists stay as they are."
      confirmLabel="Unlink account"
      onConfirm={unlinkSeller}
    />
  );
}

export function SignOutBottomSheet() {
  const {signOut} = useSession();
  const unsyncedCount = useAppSelector(selectUnsyncedCount);

  return (
    <ConfirmBottomSheet
      title="Sign out?"
      text="Your scan history is removed from this phone. Synced lists and settings stay in your account."
      confirmLabel={unsyncedCount > 0 ? 'Sign out anyway' : 'Sign out'}
      onConfirm={signOut}>
      {unsyncedCount > 0 && (
        <Notice
          tone="danger"
          text={`You'll lose ${formatCount(unsyncedCount, 'unsynced change')}. To keep everything, connect and finish any pending purchases first.`}
        />
      )}
    </ConfirmBottomSheet>
  );
}

export function DeleteAccountBottomSheet() {
  const {deleteAccount} = useSession();
  const showToast = useShowToast();

  async function confirmDeletion(): Promise<void> {
    await deleteAccount();
    showToast({text: 'Account deleted'});
  }

  return (
    <ConfirmBottomSheet
      title="Delete your account?"
      text="Your lists, sales, price sheets, settings and seller link are deleted for good, and every phone is signed out. Export anything you need first."
      confirmLabel="Delete everything"
      onConfirm={confirmDeletion}
    />
  );
}
