import {RestrictionBadge} from '../../../components/product/RestrictionBadge';
import {Badge, BadgeButton} from '../../../components/ui/Badge';
import {getKnownValue} from '../../../models/product/remoteData';
import {getDataProblem} from '../../../models/verdict/dataReasons';
import type {Verdict} from '../../../models/verdict/verdict';

interface RestrictionStatusProps {
  verdict: Verdict;
  onLink: () => void;
  onRetry: () => void;
}

/** Shows "Restricted" however old it is, and any other answer only while it is current. */
export function RestrictionStatus({
  verdict,
  onLink,
  onRetry,
}: RestrictionStatusProps) {
  const restriction = getKnownValue(verdict.listing.restriction);
  const problem = getDataProblem(verdict, 'restriction');

  if (restriction?.status === 'restricted') {
    return <RestrictionBadge status="restricted" />;
  }
  if (verdict.sellerLinkStatus === 'unlinked') {
    return (
      <BadgeButton
        label="Unknown – link account"
        tone="neutral"
        onPress={onLink}
      />
    );
  }
  if (verdict.sellerLinkStatus === 'expired') {
    return (
      <BadgeButton
        label="Link expired – relink"
        tone="warning"
        onPress={onLink}
      />
    );
  }
  if (problem === 'loading') {
    return <Badge label="Checking…" tone="neutral" icon="time-outline" />;
  }
  if (restriction && problem === null) {
    return <RestrictionBadge status={restriction.status} />;
  }
  return (
    <BadgeButton
      label="Unknown – Retry"
      tone="warning"
      icon="refresh"
      onPress={onRetry}
    />
  );
}
