import {FormBottomSheet} from '../../../components/confirmation/FormBottomSheet';
import {MoneyField} from '../../../components/forms/MoneyField';
import {StorageFields} from '../../../components/parameters/StorageFields';
import {useParameterEditor} from '../../../components/parameters/useParameterEditor';
import {AppText} from '../../../components/ui/AppText';
import {Row} from '../../../components/ui/Row';
import {useForm} from '../../../hooks/useForm';
import {formatMoneyInput} from '../../../models/pricing/money';
import {useAppSelector} from '../../../store/hooks';
import {selectCurrency} from '../../../store/profile.slice';
import {
  postageRatesSchema,
  storageSchema,
} from '../../../validations/parameters.validation';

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
      <StorageFields form={form} />
    </FormBottomSheet>
  );
}

export function PostageBottomSheet({onClose}: CostBottomSheetProps) {
  const currency = useAppSelector(selectCurrency);
  const {parameters, saveParameters} = useParameterEditor(onClose);
  const form = useForm({
    schema: postageRatesSchema,
    initialValues: {
      postageFirstLb: formatMoneyInput(parameters.postageFirstLb, currency),
      postagePerAdditionalLb: formatMoneyInput(
        parameters.postagePerAdditionalLb,
        currency,
      ),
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
