import {upperFirst} from 'es-toolkit';

import {Chevron} from '../../../components/ui/Icon';
import {ListRow} from '../../../components/ui/ListRow';
import {formatMoney} from '../../../models/pricing/money';
import type {ScanInputs} from '../../../models/scans/scan';
import {isLoadingFigures, type Verdict} from '../../../models/verdict/verdict';
import type {FulfillmentChannel} from '../../../types/api';
import {useAlternativeVerdict} from '../inputs/useAlternativeVerdict';
import {AlternativeProfit} from '../profit/AlternativeProfit';
import {describeMissingFigure} from '../profit/profitText';

const TITLES: Record<FulfillmentChannel, string> = {
  amazon: 'If Amazon ships it',
  merchant: 'If you ship it yourself',
};

interface OtherChannelRowProps {
  verdict: Verdict;
  inputs: ScanInputs;
  onSelect: (channel: FulfillmentChannel) => void;
}

/** The profit on the fulfillment channel that is not selected. */
export function OtherChannelRow({
  verdict,
  inputs,
  onSelect,
}: OtherChannelRowProps) {
  const channel =
    inputs.fulfillmentChannel === 'amazon' ? 'merchant' : 'amazon';
  // With no postage there is no profit to show, so the fees are not requested.
  if (channel === 'merchant' && !verdict.evaluation.unitCosts?.postage) {
    return (
      <ListRow
        icon="swap-horizontal-outline"
        title={TITLES.merchant}
        subtitle="Enter your postage to compare"
        onPress={() => onSelect(channel)}
      />
    );
  }
  return (
    <ChannelProfitRow
      asin={verdict.listing.product.asin}
      inputs={inputs}
      channel={channel}
      onPress={() => onSelect(channel)}
    />
  );
}

interface ChannelProfitRowProps {
  asin: string;
  inputs: ScanInputs;
  channel: FulfillmentChannel;
  onPress: () => void;
}

function ChannelProfitRow({
  asin,
  inputs,
  channel,
  onPress,
}: ChannelProfitRowProps) {
  const verdict = useAlternativeVerdict(asin, inputs, {
    fulfillmentChannel: channel,
  });
  if (verdict === null) {
    return null;
  }
  const {evaluation, listing} = verdict;
  const isRefused = verdict.reasons.some(({code}) => code === 'fbaIneligible');

  return (
    <ListRow
      icon="swap-horizontal-outline"
      title={TITLES[channel]}
      subtitle={isRefused ? "FBA won't take it" : describeCosts(verdict)}
      onPress={onPress}>
      {isRefused || evaluation.maxShelfPrice === null ? (
        <Chevron />
      ) : (
        <AlternativeProfit
          evaluation={evaluation}
          currency={listing.product.currency}
          hasRoi
        />
      )}
    </ListRow>
  );
}

function describeCosts(verdict: Verdict): string {
  const {fees, unitCosts, maxShelfPrice} = verdict.evaluation;
  const {currency} = verdict.listing.product;
  if (maxShelfPrice === null) {
    return isLoadingFigures(verdict)
      ? 'Checking fees…'
      : upperFirst(describeMissingFigure(verdict));
  }
  return verdict.inputs.fulfillmentChannel === 'amazon'
    ? `FBA fees ${formatMoney(fees?.total ?? null, currency)}`
    : `Postage ${formatMoney(unitCosts?.postage ?? null, currency)}`;
}
