import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/ui/AppText';
import {Icon, type IconName} from '../../../components/ui/Icon';
import {Row} from '../../../components/ui/Row';
import {Touchable} from '../../../components/ui/Touchable';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {useSavePreferences} from '../../../hooks/useSavePreferences';
import {useCurrentTrip} from '../../../hooks/useTrip';
import {formatMoney} from '../../../models/pricing/money';
import type {Trip} from '../../../models/scans/trip';
import {useAppSelector} from '../../../store/hooks';
import {selectCurrency, selectPreferences} from '../../../store/profile.slice';
import {fixedColors} from '../../../theme/colors';
import {radius, size, spacing} from '../../../theme/layout';
import type {Currency} from '../../../types/api';
import {joinDetails} from '../../../utils/text';

/** The row above the scan frame: the trip, and the scan history. */
export function TripControls({onEditTrip}: {onEditTrip: () => void}) {
  const navigation = useRootNavigation();
  const trip = useCurrentTrip();
  const currency = useAppSelector(selectCurrency);
  const title = trip?.storeName ?? 'Start a trip';
  const pricingText = trip && describePricing(trip, currency);

  return (
    <Row style={styles.tripRow}>
      <CameraButton
        icon="storefront"
        label={joinDetails([title, pricingText])}
        onPress={onEditTrip}>
        <AppText
          variant="bodyStrong"
          color="onPrimary"
          numberOfLines={1}
          style={styles.storeName}>
          {title}
        </AppText>
        {pricingText !== null && (
          <AppText
            variant="bodyStrong"
            color="onPrimary"
            style={styles.pricing}>
            {`· ${pricingText}`}
          </AppText>
        )}
        <Icon name="chevron-down" size={16} color="onPrimary" />
      </CameraButton>
      <CameraButton
        icon="time-outline"
        label="Scan history"
        onPress={() => navigation.navigate('ScanHistory')}
      />
    </Row>
  );
}

/** For example "$2.00 each" or "50% + 10% off". Returns null for full prices. */
function describePricing(trip: Trip, currency: Currency): string | null {
  if (trip.flatPrice !== null) {
    return `${formatMoney(trip.flatPrice, currency)} each`;
  }
  const discounts = [trip.discountPercent, trip.extraDiscountPercent]
    .filter(percent => Number(percent) > 0)
    .map(percent => `${percent}%`);
  return discounts.length > 0 ? `${discounts.join(' + ')} off` : null;
}

interface ScanControlsProps {
  hasTorch: boolean;
  isTorchOn: boolean;
  onTorchChange: (isTorchOn: boolean) => void;
}

/** The row below the scan frame: the continuous scan, sound and torch switches. */
export function ScanControls({
  hasTorch,
  isTorchOn,
  onTorchChange,
}: ScanControlsProps) {
  const savePreferences = useSavePreferences();
  const {isContinuousScanEnabled, isSoundEnabled} =
    useAppSelector(selectPreferences);

  return (
    <Row>
      <CameraButton
        icon="layers"
        label="Rapid scan"
        isChecked={isContinuousScanEnabled}
        isHighlighted={isContinuousScanEnabled}
        onPress={() =>
          savePreferences({isContinuousScanEnabled: !isContinuousScanEnabled})
        }>
        <AppText variant="captionStrong" color="onPrimary">
          {isContinuousScanEnabled ? 'Rapid scan on' : 'Rapid scan off'}
        </AppText>
      </CameraButton>
      <View style={styles.spacer} />
      {isContinuousScanEnabled && (
        <CameraButton
          icon={isSoundEnabled ? 'volume-high-outline' : 'volume-mute-outline'}
          label="Sound"
          isChecked={isSoundEnabled}
          onPress={() => savePreferences({isSoundEnabled: !isSoundEnabled})}
        />
      )}
      {hasTorch && (
        <CameraButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label="Torch"
          isChecked={isTorchOn}
          isHighlighted={isTorchOn}
          onPress={() => onTorchChange(!isTorchOn)}
        />
      )}
    </Row>
  );
}

interface CameraButtonProps extends PropsWithChildren {
  icon: IconName;
  label: string;
  /** Makes the button a switch. */
  isChecked?: boolean;
  isHighlighted?: boolean;
  onPress: () => void;
}

/** A button over the camera: round, or a pill if it has `children`. */
function CameraButton({
  icon,
  label,
  isChecked,
  isHighlighted,
  onPress,
  children,
}: CameraButtonProps) {
  const isPill = children !== undefined;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[
        styles.button,
        isPill && styles.pill,
        isHighlighted && styles.highlighted,
      ]}>
      <Icon name={icon} size={isPill ? 17 : 21} color="onPrimary" />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tripRow: {justifyContent: 'space-between'},
  storeName: {flexShrink: 1},
  pricing: {flexShrink: 0},
  spacer: {flex: 1},
  button: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    borderRadius: radius.pill,
    backgroundColor: fixedColors.cameraControl,
  },
  pill: {flexShrink: 1, paddingHorizontal: spacing.card},
  highlighted: {backgroundColor: fixedColors.primary},
});
