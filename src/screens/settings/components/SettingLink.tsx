import {AppText} from '../../../components/ui/AppText';
import {Chevron, type IconName} from '../../../components/ui/Icon';
import {ListRow} from '../../../components/ui/ListRow';
import {Row} from '../../../components/ui/Row';
import type {Tone} from '../../../theme/colors';
import {useSettingIcon} from '../useSettingIcon';

interface SettingLinkProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  valueText: string;
  /** A second line, for the part of the value that `valueText` omits. */
  subtitle?: string;
  onPress: () => void;
}

/** A row that summarizes a setting and opens its editor. */
export function SettingLink({
  label,
  icon,
  valueText,
  ...rowProps
}: SettingLinkProps) {
  const visibleIcon = useSettingIcon(icon);
  return (
    <ListRow title={label} icon={visibleIcon} maxTitleLines={2} {...rowProps}>
      <Row>
        <AppText variant="caption" color="textMuted">
          {valueText}
        </AppText>
        <Chevron />
      </Row>
    </ListRow>
  );
}
