import type Big from 'big.js';
import {useRef} from 'react';

import type {TextInputHandle} from '../../../components/forms/TextField';
import {type FieldProps, useForm} from '../../../hooks/useForm';
import {
  formatMoney,
  formatMoneyInput,
  serializeMoney,
} from '../../../models/pricing/money';
import type {ProductInputs} from '../../../models/product/productRecord';
import type {ScanInputs} from '../../../models/scans/scan';
import type {Verdict} from '../../../models/verdict/verdict';
import {
  moneySchema,
  parseField,
  priceSchema,
  quantitySchema,
} from '../../../validations/fields.validation';
import {
  profitFormSchema,
  weightSchema,
} from '../../../validations/profit.validation';

type FieldName = keyof typeof profitFormSchema.entries;

interface ChangeHandlers {
  changeScanInputs: (changes: Partial<ScanInputs>) => void;
  changeProductInputs: (changes: Partial<ProductInputs>) => void;
}

export type ProfitForm = ReturnType<typeof useProfitForm>;

/**
 * Holds the text of the profit card's fields, and reports the value on each
 * keystroke. Blank or invalid text counts as nothing entered.
 */
export function useProfitForm(
  {listing, inputs}: Verdict,
  quantity: number,
  {changeScanInputs, changeProductInputs}: ChangeHandlers,
) {
  const {currency} = listing.product;
  const postageFieldRef = useRef<TextInputHandle>(null);
  const weightFieldRef = useRef<TextInputHandle>(null);
  const form = useForm({
    schema: profitFormSchema,
    initialValues: {
      shelfPrice: formatMoneyInput(inputs.shelfPrice, currency),
      sellPrice: null,
      postage: null,
      quantity: String(quantity),
      weightLb: inputs.weightLb ?? '',
    },
  });

  function reportChange(name: FieldName, text: string): void {
    if (name === 'weightLb') {
      const weightLb = parseField(weightSchema, text);
      changeProductInputs({weightLb: weightLb && weightLb.toFixed()});
    } else if (name === 'quantity') {
      changeScanInputs({quantity: parseField(quantitySchema, text) ?? 1});
    } else {
      const schema = name === 'sellPrice' ? priceSchema : moneySchema;
      const amount = parseField(schema, text);
      changeScanInputs({[name]: amount && serializeMoney(amount)});
    }
  }

  function getFieldProps(name: FieldName): FieldProps<string> {
    const fieldProps = form.getFieldProps(name);
    return {
      ...fieldProps,
      value: fieldProps.value ?? '',
      onChange: text => {
        fieldProps.onChange(text);
        reportChange(name, text);
      },
    };
  }

  /** For a field that shows `amount` until the user types, and again if it is left blank. */
  function getPrefilledFieldProps(
    name: 'sellPrice' | 'postage',
    amount: Big | string | null,
  ) {
    const text = form.values[name];
    const fieldProps = getFieldProps(name);
    return {
      ...fieldProps,
      value: text ?? formatMoneyInput(amount, currency),
      placeholder: formatMoney(amount, currency),
      onBlur: () => {
        fieldProps.onBlur?.();
        if (text?.trim() === '') {
          form.setValues({[name]: null});
        }
      },
    };
  }

  return {
    postageFieldRef,
    weightFieldRef,
    getFieldProps,
    getPrefilledFieldProps,
    /** Discards the typed text, so that the field shows a price that was set elsewhere. */
    clearSellPriceText: () => form.setValues({sellPrice: null}),
  };
}
