import {formatMoney} from '../../../models/pricing/money';
import {useAppSelector} from '../../../store/hooks';
import {selectCurrency} from '../../../store/profile.slice';
import {selectParameters} from '../../../store/records.selectors';
import {formatCount} from '../../../utils/number';
import {
  costSchema,
  salesTaxSchema,
} from '../../../validations/parameters.validation';
import {useParameterField} from '../useParameterField';
import {SettingLink} from './SettingLink';
import {SettingRow} from './SettingRow';
import {SettingsSection} from './SettingsSection';

const COST_ROWS = [
  {
    name: 'inboundShippingPerLb',
    label: 'Inbound shipping per lb',
    icon: 'airplane-outline',
  },
  {name: 'prepCostPerUnit', label: 'Prep per unit', icon: 'cut-outline'},
  {
    name: 'miscCostPerUnit',
    label: 'Other costs per unit',
    icon: 'ellipsis-horizontal',
  },
] as const;

interface CostsSectionProps {
  onEditStorage: () => void;
  onEditPostage: () => void;
}

export function CostsSection({
  onEditStorage,
  onEditPostage,
}: CostsSectionProps) {
  const getParameterProps = useParameterField();
  const currency = useAppSelector(selectCurrency);
  const {storageMonths, paysPlacementFee, postageFirstLb} =
    useAppSelector(selectParameters);

  return (
    <SettingsSection title="Your costs">
      {COST_ROWS.map(({name, ...rowProps}) => (
        <SettingRow
          key={name}
          schema={costSchema}
          formatValue={cost => formatMoney(cost, currency)}
          {...rowProps}
          {...getParameterProps(name)}
        />
      ))}
      <SettingRow
        label="Sales tax you pay"
        icon="receipt-outline"
        schema={salesTaxSchema}
        formatValue={percent => `${percent}%`}
        {...getParameterProps('salesTaxPercent')}
      />
      <SettingLink
        label="Storage and placement"
        icon="business-outline"
        valueText={formatCount(storageMonths, 'month')}
        subtitle={paysPlacementFee ? 'You pay for placement' : undefined}
        onPress={onEditStorage}
      />
      <SettingLink
        label="Your postage"
        icon="mail-outline"
        valueText={
          postageFirstLb === null
            ? 'Not set'
            : `From ${formatMoney(postageFirstLb, currency)}`
        }
        onPress={onEditPostage}
      />
    </SettingsSection>
  );
}
