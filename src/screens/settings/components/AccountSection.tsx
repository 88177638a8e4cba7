import {ListRow} from '../../../components/ui/ListRow';
import {SettingsSection} from './SettingsSection';

interface AccountSectionProps {
  onSignOut: () => void;
  onDeleteAccount: () => void;
}

export function AccountSection({
  onSignOut,
  onDeleteAccount,
}: AccountSectionProps) {
  return (
    <SettingsSection title="Account">
      <ListRow icon="log-out-outline" title="Sign out" onPress={onSignOut} />
      <ListRow
        icon="trash-outline"
        tone="danger"
        title="Delete account"
        titleColor="danger"
        onPress={onDeleteAccount}
      />
    </SettingsSection>
  );
}
