import {FormBottomSheet} from '../../../components/confirmation/FormBottomSheet';
import {MoneyField} from '../../../components/forms/MoneyField';
import {PercentField} from '../../../components/forms/PercentField';
import {StorageFields} from '../../../components/parameters/StorageFields';
import {useParameterEditor} from '../../../components/parameters/useParameterEditor';
import {formatDecimalInput} from '../../../components/purchase/purchaseValues';
import {Row} from '../../../components/ui/Row';
import {useForm} from '../../../hooks/useForm';
import {useSavePreferences} from '../../../hooks/useSavePreferences';
import {formatMoney} from '../../../models/pricing/money';
import {useAppSelector} from '../../../store/hooks';
import {selectCurrency} from '../../../store/profile.slice';
import {costsAndTargetsSchema} from '../../../validations/scan.validation';

/** The set-up step that edits the parameters which most affect a verdict. */
export function CostsBottomSheet({onClose}: {onClose: () => void}) {
  const currency = useAppSelector(selectCurrency);
  const savePreferences = useSavePreferences();
  const {parameters, saveParameters} = useParameterEditor(() => {
    savePreferences({hasReviewedCosts: true});
    onClose();
  });
  const form = useForm({
    schema: costsAndTargetsSchema,
    initialValues: {
      minProfit: formatMoney(parameters.minProfit, currency),
      minRoiPercent: String(Number(parameters.minRoiPercent)),
      salesTaxPercent: formatDecimalInput(parameters.salesTaxPercent),
      prepCostPerUnit: formatMoney(parameters.prepCostPerUnit, currency),
      storageMonths: String(parameters.storageMonths),
      paysPlacementFee: parameters.paysPlacementFee,
    },
    onSubmit: saveParameters,
  });

  return (
    <FormBottomSheet
      title="Your costs and targets"
      subtitle="Change these and more in Settings"
      form={form}>
      <Row align="flex-start">
        <MoneyField
          label="Minimum profit"
          isWide
          currency={currency}
          {...form.getFieldProps('minProfit')}
        />
        <PercentField
          label="Minimum ROI"
          {...form.getFieldProps('minRoiPercent')}
        />
      </Row>
      <Row align="flex-start">
        <PercentField
          label="Sales tax you pay"
          {...form.getFieldProps('salesTaxPercent')}
        />
        <MoneyField
          label="Prep per unit"
          isWide
          currency={currency}
          {...form.getFieldProps('prepCostPerUnit')}
        />
      </Row>
      <StorageFields form={form} />
    </FormBottomSheet>
  );
}
