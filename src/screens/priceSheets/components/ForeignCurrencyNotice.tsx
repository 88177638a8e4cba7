import {Notice} from '../../../components/ui/feedback/Notice';
import type {Currency} from '../../../types/api';

interface ForeignCurrencyNoticeProps {
  foreignCurrency: string | null;
  currency: Currency | null;
}

export function ForeignCurrencyNotice({
  foreignCurrency,
  currency,
}: ForeignCurrencyNoticeProps) {
  return (
    foreignCurrency !== null && (
      <Notice
        tone="warning"
        text={`These costs are in ${foreignCurrency}. They count as ${currency}, with no conversion.`}
      />
    )
  );
}
