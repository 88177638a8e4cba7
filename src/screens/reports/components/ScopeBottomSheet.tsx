import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {useBottomSheetControls} from '../../../components/bottomSheet/BottomSheetModal';
import {OptionList} from '../../../components/forms/OptionList';
import {SegmentedControl} from '../../../components/forms/SegmentedControl';
import type {Currency} from '../../../types/api';

interface CurrencyControlProps {
  currencies: readonly Currency[];
  currency: Currency;
  onCurrencyChange: (currency: Currency) => void;
}

interface ScopeBottomSheetProps extends CurrencyControlProps {
  periodLabels: string[];
  periodLabel: string;
  onPeriodChange: (periodLabel: string) => void;
}

/** Chooses a report's period and currency. Choosing a period closes it. */
export function ScopeBottomSheet({
  periodLabels,
  periodLabel,
  onPeriodChange,
  ...currencyProps
}: ScopeBottomSheetProps) {
  const {requestClose} = useBottomSheetControls();

  function selectPeriod(label: string): void {
    onPeriodChange(label);
    requestClose();
  }

  return (
    <BottomSheet title="Period">
      <CurrencyControl {...currencyProps} />
      <OptionList
        label="Period"
        options={periodLabels.map(label => ({value: label, label}))}
        value={periodLabel}
        onChange={selectPeriod}
      />
    </BottomSheet>
  );
}

/** Renders nothing unless there are several currencies. */
export function CurrencyControl({
  currencies,
  currency,
  onCurrencyChange,
}: CurrencyControlProps) {
  if (currencies.length < 2) {
    return null;
  }
  return (
    <SegmentedControl
      label="Currency"
      options={currencies.map(value => ({value, label: value}))}
      value={currency}
      onChange={onCurrencyChange}
    />
  );
}
