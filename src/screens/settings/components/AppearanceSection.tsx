import {ChipGroup} from '../../../components/forms/ChipGroup';
import {useAppearance} from '../../../context/appearance.context';
import {useShowError} from '../../../hooks/useShowError';
import {SettingsSection} from './SettingsSection';

const THEME_OPTIONS = [
  {value: 'system', label: 'System', icon: 'phone-portrait-outline'},
  {value: 'light', label: 'Light', icon: 'sunny-outline'},
  {value: 'dark', label: 'Dark', icon: 'moon-outline'},
] as const;

export function AppearanceSection() {
  const {themeChoice, saveThemeChoice} = useAppearance();
  const showError = useShowError();

  return (
    <SettingsSection title="Appearance">
      <ChipGroup
        label="Theme"
        options={THEME_OPTIONS}
        value={themeChoice}
        onChange={choice => saveThemeChoice(choice).catch(showError)}
      />
    </SettingsSection>
  );
}
