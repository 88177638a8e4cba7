import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/ui/AppText';
import {Icon} from '../../../components/ui/Icon';
import {Touchable} from '../../../components/ui/Touchable';
import {useColors} from '../../../context/appearance.context';
import {useSavePreferences} from '../../../hooks/useSavePreferences';
import {useAppSelector} from '../../../store/hooks';
import {selectPreferences} from '../../../store/profile.slice';
import type {ColorName} from '../../../theme/colors';
import {radius, size} from '../../../theme/layout';

interface ContinuousScanSwitchProps {
  idleFill: ColorName;
  idleColor: ColorName;
}

export function ContinuousScanSwitch({
  idleFill,
  idleColor,
}: ContinuousScanSwitchProps) {
  const colors = useColors();
  const savePreferences = useSavePreferences();
  const {isContinuousScanEnabled: isEnabled} =
    useAppSelector(selectPreferences);
  const contentColor = isEnabled ? 'onPrimary' : idleColor;
  const backgroundColor = colors[isEnabled ? 'primary' : idleFill];

  function toggleContinuousScan(): void {
    savePreferences({isContinuousScanEnabled: !isEnabled});
  }

  return (
    <Touchable
      role="switch"
      aria-label="Rapid scan"
      aria-checked={isEnabled}
      onPress={toggleContinuousScan}
      style={[styles.pill, {backgroundColor}]}>
      <Icon
        name={isEnabled ? 'layers' : 'layers-outline'}
        size={16}
        color={contentColor}
      />
      <AppText variant="captionStrong" color={contentColor}>
        {isEnabled ? 'Rapid scan on' : 'Rapid scan off'}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
});
