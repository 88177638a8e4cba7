import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {BottomSheetActions} from '../../../components/confirmation/BottomSheetActions';
import {TextField} from '../../../components/forms/TextField';
import {useForm} from '../../../hooks/useForm';
import {listFormSchema} from '../../../validations/buyList.validation';

interface ListNameBottomSheetProps {
  title: string;
  submitLabel: string;
  initialName: string;
  onSave: (name: string) => Promise<void>;
}

export function ListNameBottomSheet({
  title,
  submitLabel,
  initialName,
  onSave,
}: ListNameBottomSheetProps) {
  const form = useForm({
    schema: listFormSchema,
    initialValues: {name: initialName},
    onSubmit: ({name}) => onSave(name),
  });

  return (
    <BottomSheet
      title={title}
      hasUnsavedInput={form.isDirty}
      footer={
        <BottomSheetActions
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
    </BottomSheet>
  );
}
