import {SegmentedControl} from '../../../components/forms/SegmentedControl';
import {ListRow} from '../../../components/ui/ListRow';
import {useAppearance} from '../../../context/appearance.context';
import {useShowError} from '../../../hooks/useShowError';
import {useSettingIcon} from '../useSettingIcon';
import {SettingsSection} from './SettingsSection';

const THEME_OPTIONS = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
] as const;

export function AppearanceSection() {
  const {themeChoice, saveThemeChoice} = useAppearance();
  const showError = useShowError();
  const icon = useSettingIcon('contrast-outline');

  return (
    <SettingsSection title="Appearance">
      <ListRow icon={icon} title="Theme">
        <SegmentedControl
          label="Theme"
          isCompact
          options={THEME_OPTIONS}
          value={themeChoice}
          onChange={choice => saveThemeChoice(choice).catch(showError)}
        />
      </ListRow>
    </SettingsSection>
  );
}
