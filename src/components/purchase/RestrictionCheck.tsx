import {useState} from 'react';

import {useRestriction} from '../../hooks/products/useRestriction';
import type {Condition} from '../../types/api';
import {RestrictionNotice} from '../product/RestrictionNotice';
import {Notice} from '../ui/feedback/Notice';

interface RestrictionCheckProps {
  asin: string;
  condition: Condition;
}

/** Shows the restriction for `condition` and, after it changes, the progress of the new check. */
export function RestrictionCheck({asin, condition}: RestrictionCheckProps) {
  const [initialCondition] = useState(condition);
  const hasConditionChanged = condition !== initialCondition;
  const {restriction, isChecking, error, retryCheck} = useRestriction(
    asin,
    condition,
  );
  if (hasConditionChanged && isChecking) {
    return (
      <Notice
        tone="neutral"
        icon="time-outline"
        text="Checking that you can sell this condition…"
      />
    );
  }
  if (hasConditionChanged && error) {
    return (
      <Notice
        tone="warning"
        text="Couldn't check that you can sell this condition."
        action={{label: 'Retry', onPress: retryCheck}}
      />
    );
  }
  return <RestrictionNotice restriction={restriction} />;
}
