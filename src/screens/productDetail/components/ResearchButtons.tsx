import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/ui/AppText';
import {Card} from '../../../components/ui/Card';
import {Icon, type IconName} from '../../../components/ui/Icon';
import {Row} from '../../../components/ui/Row';
import {Touchable} from '../../../components/ui/Touchable';
import {radius, spacing} from '../../../theme/layout';

interface ResearchButtonsProps {
  onOpenRankHistory: () => void;
  onOpenEbay: () => void;
  onCheckApproval: (() => void) | undefined;
}

export function ResearchButtons({
  onOpenRankHistory,
  onOpenEbay,
  onCheckApproval,
}: ResearchButtonsProps) {
  return (
    <Row gap={6} align="stretch">
      <TileButton
        icon="analytics-outline"
        label="90-day rank"
        onPress={onOpenRankHistory}
      />
      <TileButton
        icon="storefront-outline"
        label="Second marketplace"
        onPress={onOpenEbay}
      />
      <TileButton
        icon="shield-checkmark-outline"
        label="Check approval"
        onPress={onCheckApproval}
      />
    </Row>
  );
}

interface TileButtonProps {
  icon: IconName;
  label: string;
  /** Undefined disables the button. */
  onPress: (() => void) | undefined;
}

function TileButton({icon, label, onPress}: TileButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={onPress === undefined}
      onPress={onPress}
      style={styles.button}>
      <Card style={styles.tile}>
        <Icon name={icon} size={21} color="accent" />
        <AppText variant="label" align="center" style={styles.label}>
          {label}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1, flexShrink: 1},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.tiny,
    paddingVertical: 9,
    borderRadius: radius.button,
  },
  label: {letterSpacing: -0.2},
});
