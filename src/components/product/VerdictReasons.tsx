import {StyleSheet, View} from 'react-native';

import {useFontScale} from '../../hooks/useFontScale';
import type {Verdict} from '../../models/verdict/verdict';
import {spacing} from '../../theme/layout';
import {typography} from '../../theme/typography';
import type {VerdictAction} from '../../types/verdictAction';
import {AppText} from '../ui/AppText';
import {BadgeButton} from '../ui/Badge';
import {Icon, type IconName} from '../ui/Icon';
import {Row} from '../ui/Row';
import {ACTION_LABELS, type ReasonText} from './fixedReasonText';
import {describeReasons, describeSuggestedQuantity} from './verdictText';

const ICON_SIZE = 17;
const LINE_HEIGHT = typography.caption.lineHeight;

/** A reason has a button only if its action has a handler. */
export type VerdictActionHandlers = Partial<Record<VerdictAction, () => void>>;

interface VerdictReasonsProps {
  verdict: Verdict;
  actionHandlers: VerdictActionHandlers;
}

/** Lists every reason of `verdict` and the suggested quantity, for use on its gradient. */
export function VerdictReasons({verdict, actionHandlers}: VerdictReasonsProps) {
  const quantityText = describeSuggestedQuantity(verdict);
  return (
    <View style={styles.lines}>
      {describeReasons(verdict).map(reason => (
        <Reason
          key={reason.text}
          reason={reason}
          actionHandlers={actionHandlers}
        />
      ))}
      {quantityText !== null && (
        <VerdictLine icon="cube-outline" text={quantityText} />
      )}
    </View>
  );
}

interface ReasonProps {
  reason: ReasonText;
  actionHandlers: VerdictActionHandlers;
}

function Reason({reason, actionHandlers}: ReasonProps) {
  const {icon, text, explanation, explanationIcon, action} = reason;
  const onPress = action && actionHandlers[action];
  return (
    <>
      <Row>
        <View style={styles.text}>
          <VerdictLine icon={icon} text={text} />
        </View>
        {action && onPress && (
          <BadgeButton label={ACTION_LABELS[action]} onPress={onPress} />
        )}
      </Row>
      {explanation !== undefined && (
        <VerdictLine
          icon={explanationIcon ?? 'information-circle-outline'}
          text={explanation}
        />
      )}
    </>
  );
}

export function VerdictLine({icon, text}: {icon: IconName; text: string}) {
  const firstLineHeight = LINE_HEIGHT * useFontScale();
  return (
    <Row gap={spacing.small} align="flex-start">
      <View style={[styles.icon, {height: firstLineHeight}]}>
        <Icon name={icon} size={ICON_SIZE} color="text" />
      </View>
      <AppText variant="bodyStrong" style={[styles.text, styles.lineText]}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  lines: {gap: 3},
  icon: {justifyContent: 'center'},
  text: {flex: 1},
  lineText: {fontSize: 14, lineHeight: LINE_HEIGHT, fontWeight: '600'},
});
