import type {ShippingCosts} from '../../models/buyLists/itemShipping';
import {formatMoneyInput} from '../../models/pricing/money';
import type {Currency} from '../../types/api';
import {MoneyField} from '../forms/MoneyField';
import {SegmentedControl} from '../forms/SegmentedControl';
import {TextField} from '../forms/TextField';
import {CHANNEL_LABELS} from '../product/costText';
import {Row} from '../ui/Row';
import {formatDecimalInput} from './purchaseValues';
import type {PurchaseForm} from './usePurchaseForm';

const CHANNEL_OPTIONS = [
  {value: 'amazon', label: CHANNEL_LABELS.amazon},
  {value: 'merchant', label: CHANNEL_LABELS.merchant},
] as const;

interface ShippingFieldsProps {
  form: PurchaseForm;
  currency: Currency;
  /** Null hides the weight and postage fields. */
  shippingCosts: ShippingCosts | null;
}

/** The channel, weight and postage. A blank field's placeholder is the value that applies. */
export function ShippingFields({
  form,
  currency,
  shippingCosts,
}: ShippingFieldsProps) {
  const {fulfillmentChannel} = form.values;
  return (
    <>
      <SegmentedControl
        label="Shipped by"
        options={CHANNEL_OPTIONS}
        value={fulfillmentChannel}
        onChange={channel => form.setValues({fulfillmentChannel: channel})}
      />
      {shippingCosts && (
        <Row align="flex-start">
          <TextField
            label="Weight in lb"
            placeholder={
              formatDecimalInput(shippingCosts.weightLb) || 'Not set'
            }
            keyboardType="decimal-pad"
            selectTextOnFocus
            isWide
            {...form.getFieldProps('weightLb')}
          />
          {fulfillmentChannel === 'merchant' && (
            <MoneyField
              label="Postage"
              placeholder={
                formatMoneyInput(
                  shippingCosts.unitCosts?.postage ?? null,
                  currency,
                ) || 'Not set'
              }
              isWide
              currency={currency}
              {...form.getFieldProps('postage')}
            />
          )}
        </Row>
      )}
    </>
  );
}
