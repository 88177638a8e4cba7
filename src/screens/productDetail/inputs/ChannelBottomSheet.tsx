import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {OptionList} from '../../../components/forms/OptionList';
import {CHANNEL_LABELS} from '../../../components/product/costText';
import type {FulfillmentChannel} from '../../../types/api';

const CHANNEL_OPTIONS = [
  {
    value: 'amazon',
    label: CHANNEL_LABELS.amazon,
    description: 'You send it to Amazon, which stores and ships it.',
  },
  {
    value: 'merchant',
    label: CHANNEL_LABELS.merchant,
    description: 'You keep it and pay the postage for each order.',
  },
] as const;

interface ChannelBottomSheetProps {
  channel: FulfillmentChannel;
  onSelect: (channel: FulfillmentChannel) => void;
}

export function ChannelBottomSheet({
  channel,
  onSelect,
}: ChannelBottomSheetProps) {
  return (
    <BottomSheet
      title="Who ships it?"
      subtitle="Amazon's fees and your costs follow it.">
      <OptionList
        label="Shipping"
        options={CHANNEL_OPTIONS}
        value={channel}
        onChange={onSelect}
      />
    </BottomSheet>
  );
}
