import {ListRow} from '../../../components/ui/ListRow';
import {useConfig} from '../../../context/config.context';
import {useOpenLink} from '../../../hooks/useOpenLink';
import {SettingsSection} from './SettingsSection';

interface AccountSectionProps {
  onSignOut: () => void;
  onDeleteAccount: () => void;
}

export function AccountSection({
  onSignOut,
  onDeleteAccount,
}: AccountSectionProps) {
  const {privacyPolicyUrl} = useConfig();
  const openLink = useOpenLink();

  return (
    <SettingsSection title="Account">
      <ListRow
        icon="shield-checkmark-outline"
        title="Privacy policy"
        onPress={() => openLink(privacyPolicyUrl)}
      />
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
