import {StyleSheet} from 'react-native';

import type {Verdict} from '../../models/verdict/verdict';
import {spacing} from '../../theme/layout';
import {GradientView} from '../ui/GradientView';
import {
  type VerdictActionHandlers,
  VerdictLine,
  VerdictReasons,
} from './VerdictReasons';
import {
  describeOverrides,
  describePriceCondition,
  getVerdictAppearance,
} from './verdictText';
import {VerdictTitle} from './VerdictTitle';

interface VerdictDetailsProps {
  verdict: Verdict;
  actionHandlers: VerdictActionHandlers;
}

interface VerdictBannerProps extends VerdictDetailsProps {
  /** Shows only the verdict and its figure. */
  isCollapsed: boolean;
}

/** The verdict, its figure and its reasons on its gradient, as the top of a card. */
export function VerdictBanner({
  verdict,
  actionHandlers,
  isCollapsed,
}: VerdictBannerProps) {
  return (
    <GradientView
      gradient={getVerdictAppearance(verdict).gradient}
      hasFade
      style={styles.banner}>
      <VerdictTitle verdict={verdict} isProfitPreferred />
      {!isCollapsed && (
        <VerdictDetails verdict={verdict} actionHandlers={actionHandlers} />
      )}
    </GradientView>
  );
}

function VerdictDetails({verdict, actionHandlers}: VerdictDetailsProps) {
  const overridesText = describeOverrides(verdict);
  const otherGradeText = describePriceCondition(verdict);
  return (
    <>
      <VerdictReasons verdict={verdict} actionHandlers={actionHandlers} />
      {otherGradeText !== null && (
        <VerdictLine
          icon="pricetag-outline"
          text={`Amazon's price is for ${otherGradeText}`}
        />
      )}
      {overridesText !== null && (
        <VerdictLine icon="create-outline" text={`You set: ${overridesText}`} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: 2,
    paddingHorizontal: spacing.card,
    paddingTop: 6,
    paddingBottom: spacing.small,
  },
});
