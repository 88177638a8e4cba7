import {pickBy} from 'es-toolkit';
import type {FormikValues} from 'formik';
import {type PropsWithChildren, useState} from 'react';

import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {BottomSheetActions} from '../../../components/confirmation/BottomSheetActions';
import {MoneyField} from '../../../components/forms/MoneyField';
import {OptionList} from '../../../components/forms/OptionList';
import {StepperField} from '../../../components/forms/StepperField';
import {AppText} from '../../../components/ui/AppText';
import {Row} from '../../../components/ui/Row';
import {type Form, useForm} from '../../../hooks/useForm';
import {formatMoney} from '../../../models/pricing/money';
import {updateParameters} from '../../../store/edits.thunks';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectCurrency} from '../../../store/profile.slice';
import {selectParameters} from '../../../store/records.selectors';
import type {UserParameters} from '../../../types/api';
import {
  MAX_STORAGE_MONTHS,
  postageRatesSchema,
  storageSchema,
} from '../../../validations/parameters.validation';

const PLACEMENT_OPTIONS = [
  {
    value: false,
    label: 'No placement fee',
    description: 'I split shipments as Amazon asks.',
  },
  {
    value: true,
    label: 'I pay for placement',
    description:
      "I send to one warehouse. Counts the middle of Amazon's range, in the US only.",
  },
];

interface CostBottomSheetProps {
  onClose: () => void;
}

export function StorageBottomSheet({onClose}: CostBottomSheetProps) {
  const {parameters, saveParameters} = useParameterEditor(onClose);
  const form = useForm({
    schema: storageSchema,
    initialValues: {
      storageMonths: String(parameters.storageMonths),
      paysPlacementFee: parameters.paysPlacementFee,
    },
    onSubmit: saveParameters,
  });

  return (
    <FormBottomSheet
      title="Storage and placement"
      subtitle="Not in Amazon's FBA fee estimate"
      form={form}>
      <StepperField
        label="Months in storage"
        minValue={0}
        maxValue={MAX_STORAGE_MONTHS}
        {...form.getFieldProps('storageMonths')}
      />
      <OptionList
        label="Placement"
        options={PLACEMENT_OPTIONS}
        {...form.getFieldProps('paysPlacementFee')}
      />
    </FormBottomSheet>
  );
}

export function PostageBottomSheet({onClose}: CostBottomSheetProps) {
  const currency = useAppSelector(selectCurrency);
  const {parameters, saveParameters} = useParameterEditor(onClose);
  const formatRate = (rate: string | null) =>
    rate === null ? '' : formatMoney(rate, currency);
  const form = useForm({
    schema: postageRatesSchema,
    initialValues: {
      postageFirstLb: formatRate(parameters.postageFirstLb),
      postagePerAdditionalLb: formatRate(parameters.postagePerAdditionalLb),
    },
    onSubmit: saveParameters,
  });
  const fieldProps = {currency, placeholder: 'Not set', isWide: true};

  return (
    <FormBottomSheet
      title="Your postage"
      subtitle="For orders that you ship yourself"
      form={form}>
      <Row align="flex-start">
        <MoneyField
          label="First pound"
          {...fieldProps}
          {...form.getFieldProps('postageFirstLb')}
        />
        <MoneyField
          label="Each further pound"
          {...fieldProps}
          {...form.getFieldProps('postagePerAdditionalLb')}
        />
      </Row>
      <AppText variant="caption" color="textMuted">
        Include your packaging. You can change the postage on any product.
      </AppText>
    </FormBottomSheet>
  );
}

/**
 * Returns the parameters as they were on mount, and a function that saves only
 * the values that differ from them, so that another phone's edits survive.
 */
function useParameterEditor(onSaved: () => void) {
  const dispatch = useAppDispatch();
  const [parameters] = useState(useAppSelector(selectParameters));

  async function saveParameters(
    values: Partial<UserParameters>,
  ): Promise<void> {
    const changes = pickBy(values, (value, name) => value !== parameters[name]);
    if (Object.keys(changes).length > 0) {
      await dispatch(updateParameters(changes));
    }
    onSaved();
  }

  return {parameters, saveParameters};
}

interface FormBottomSheetProps<
  Values extends FormikValues,
> extends PropsWithChildren {
  title: string;
  subtitle: string;
  form: Form<Values>;
}

function FormBottomSheet<Values extends FormikValues>({
  form,
  ...bottomSheetProps
}: FormBottomSheetProps<Values>) {
  return (
    <BottomSheet
      hasUnsavedInput={form.isDirty}
      footer={
        <BottomSheetActions
          label="Save"
          isLoading={form.isSubmitting}
          error={form.submitError}
          onPress={form.submitForm}
        />
      }
      {...bottomSheetProps}
    />
  );
}
