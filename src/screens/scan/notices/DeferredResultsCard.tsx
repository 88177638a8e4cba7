import {compact} from 'es-toolkit';
import {shallowEqual} from 'react-redux';

import {SummaryCard} from '../../../components/ui/SummaryRow';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {useSavePreferences} from '../../../hooks/useSavePreferences';
import {isWorthBuying} from '../../../models/verdict/verdict';
import {useAppSelector} from '../../../store/hooks';
import {selectScanResultsByIds} from '../../../store/products/verdicts.selectors';
import {selectPreferences} from '../../../store/profile.slice';
import {formatCount, formatNumber} from '../../../utils/number';
import {joinDetails} from '../../../utils/text';

interface DeferredResultsCardProps {
  /** Called with the scans that the card counted. */
  onOpen: (scanIds: string[]) => void;
}

/** Says how many of the scans that had to wait are worth buying, and opens them best first. */
export function DeferredResultsCard({onOpen}: DeferredResultsCardProps) {
  const navigation = useRootNavigation();
  const savePreferences = useSavePreferences();
  const {deferredScanIds} = useAppSelector(selectPreferences);
  const deferredResults = useAppSelector(
    state => selectScanResultsByIds(state, deferredScanIds),
    shallowEqual,
  );
  const results = deferredResults.filter(({scan}) => scan.stage !== 'lookup');
  const verdicts = compact(results.map(({verdict}) => verdict));
  const buyCount = verdicts.filter(isWorthBuying).length;
  const checkCount = verdicts.filter(
    verdict => verdict.status === 'check' && !isWorthBuying(verdict),
  ).length;
  const unfinishedIds = deferredResults
    .filter(({scan, isFinal}) => scan.stage === 'lookup' || !isFinal)
    .map(({scan}) => scan.id);

  function openResults(): void {
    navigation.navigate('ScanHistory', {
      filter: buyCount > 0 ? 'buy' : 'all',
      isBestFirst: true,
    });
    savePreferences({deferredScanIds: unfinishedIds});
    onOpen(results.map(({scan}) => scan.id));
  }

  if (results.length === 0) {
    return null;
  }
  return (
    <SummaryCard
      icon={buyCount > 0 ? 'checkmark-circle' : 'cloud-done-outline'}
      tone={buyCount > 0 ? 'success' : 'neutral'}
      title={`${formatNumber(buyCount)} of ${formatCount(results.length, 'saved scan')} worth buying`}
      maxTitleLines={2}
      subtitle={joinDetails([
        checkCount > 0 && `${formatNumber(checkCount)} to check`,
        unfinishedIds.length > 0 &&
          `${formatNumber(unfinishedIds.length)} to go`,
        'See the best first',
      ])}
      onPress={openResults}
    />
  );
}
