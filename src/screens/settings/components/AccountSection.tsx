import {Button} from '../../../components/ui/Button';
import {IconTile} from '../../../components/ui/IconTile';
import {Row} from '../../../components/ui/Row';
import {SummaryRow} from '../../../components/ui/SummaryRow';
import {useAppSelector} from '../../../store/hooks';
import {selectAccount} from '../../../store/profile.slice';
import {SettingsSection} from './SettingsSection';

interface AccountSectionProps {
  onSignOut: () => void;
  onDeleteAccount: () => void;
}

export function AccountSection({
  onSignOut,
  onDeleteAccount,
}: AccountSectionProps) {
  const {email} = useAppSelector(selectAccount);
  return (
    <SettingsSection title="Account">
      <SummaryRow
        leading={<IconTile icon="person-outline" />}
        title="Signed in"
        subtitle={email}
      />
      <Row>
        <Button
          label="Sign out"
          variant="secondary"
          isCompact
          isWide
          onPress={onSignOut}
        />
        <Button
          label="Delete account"
          variant="secondaryDestructive"
          isCompact
          isWide
          onPress={onDeleteAccount}
        />
      </Row>
    </SettingsSection>
  );
}
