import {Sheet} from '../../../components/bottomSheet/BottomSheet';
import {SheetActions} from '../../../components/bottomSheet/BottomSheetActions';
import {TextField} from '../../../components/forms/TextField';
import {useForm} from '../../../hooks/useForm';
import {listFormSchema} from '../../../validations/buyList.validation';

interface ListNameSheetProps {
  title: string;
  submitLabel: string;
  initialName: string;
  onSave: (name: string) => Promise<void>;
}

export function ListNameSheet({
  title,
  submitLabel,
  initialName,
  onSave,
}: ListNameSheetProps) {
  const form = useForm({
    schema: listFormSchema,
    initialValues: {name: initialName},
    onSubmit: ({name}) => onSave(name),
  });

  return (
    <Sheet
      title={title}
      hasUnsavedInput={form.isDirty}
      footer={
        <SheetActions
          label={submitLabel}
          isLoading={form.isSubmitting}
          error={form.submitError}
          onPress={form.submitForm}
        />
      }>
      <TextField
        label="List name"
        placeholder="A shop, a trip or a shipment"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('name')}
        // Closing the sheet blurs the field, which is no reason for an error.
        onBlur={undefined}
      />
    </Sheet>
  );
}
