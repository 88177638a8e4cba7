import {defaultSupplierSchema} from '../../../validations/parameters.validation';
import {useParameterField} from '../useParameterField';
import {SettingRow} from './SettingRow';
import {SettingsSection} from './SettingsSection';

export function PurchasesSection() {
  const getParameterProps = useParameterField();
  return (
    <SettingsSection title="Purchases">
      <SettingRow
        label="Default supplier"
        icon="storefront-outline"
        inputType="text"
        placeholder="Last used"
        schema={defaultSupplierSchema}
        formatValue={supplier => supplier ?? ''}
        {...getParameterProps('defaultSupplier')}
      />
    </SettingsSection>
  );
}
