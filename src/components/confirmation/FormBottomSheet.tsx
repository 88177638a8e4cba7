import type {FormikValues} from 'formik';
import type {PropsWithChildren} from 'react';

import type {Form} from '../../hooks/useForm';
import {BottomSheet} from '../bottomSheet/BottomSheet';
import {BottomSheetActions} from './BottomSheetActions';

interface FormBottomSheetProps<
  Values extends FormikValues,
> extends PropsWithChildren {
  title: string;
  subtitle?: string;
  submitLabel?: string;
  form: Form<Values>;
}

/** A bottom sheet whose main button submits `form`. */
export function FormBottomSheet<Values extends FormikValues>({
  submitLabel = 'Save',
  form,
  ...bottomSheetProps
}: FormBottomSheetProps<Values>) {
  return (
    <BottomSheet
      hasUnsavedInput={form.isDirty}
      footer={
        <BottomSheetActions
          label={submitLabel}
          isLoading={form.isSubmitting}
          error={form.submitError}
          onPress={form.submitForm}
        />
      }
      {...bottomSheetProps}
    />
  );
}
