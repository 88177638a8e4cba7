import type {IconName} from '../../components/ui/Icon';
import {useIsLargeText} from '../../hooks/useFontScale';

/** Returns `icon`, or undefined when large text needs its width for the label and the control. */
export function useSettingIcon(
  icon: IconName | undefined,
): IconName | undefined {
  return useIsLargeText() ? undefined : icon;
}
