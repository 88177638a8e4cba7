import * as v from 'valibot';

import {FormBottomSheet} from '../../../components/confirmation/FormBottomSheet';
import {TextField} from '../../../components/forms/TextField';
import {useForm} from '../../../hooks/useForm';
import type {PriceSheet} from '../../../types/api';
import {supplierSchema} from '../../../validations/fields.validation';
import {usePriceSheetMutation} from '../hooks/usePriceSheetApi';

const supplierFormSchema = v.object({supplier: supplierSchema});

interface SupplierBottomSheetProps {
  priceSheet: PriceSheet;
  onSaved: () => void;
}

export function SupplierBottomSheet({
  priceSheet,
  onSaved,
}: SupplierBottomSheetProps) {
  const update = usePriceSheetMutation((api, supplier: string) =>
    api.updatePriceSheet(priceSheet.id, {supplier: supplier || null}),
  );
  const form = useForm({
    schema: supplierFormSchema,
    initialValues: {supplier: priceSheet.supplier ?? ''},
    onSubmit: ({supplier}) => update.mutateAsync(supplier).then(onSaved),
  });

  return (
    <FormBottomSheet
      title="Whose sheet is this?"
      subtitle="What you buy from it gets this supplier"
      form={form}>
      <TextField
        label="Supplier"
        placeholder="Wholesaler or distributor"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('supplier')}
      />
    </FormBottomSheet>
  );
}
