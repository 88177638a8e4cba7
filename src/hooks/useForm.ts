import {useMutation} from '@tanstack/react-query';
import {type FormikErrors, type FormikValues, setIn, useFormik} from 'formik';
import * as v from 'valibot';

interface FormOptions<Values, Output> {
  schema: v.GenericSchema<Values, Output>;
  initialValues: NoInfer<Values>;
  /** Resets the form when `initialValues` change. */
  enableReinitialize?: boolean;
  onSubmit?: (output: Output) => Promise<void> | void;
}

export interface FieldProps<Value> {
  value: Value;
  error?: string;
  onChange: (value: Value) => void;
  onBlur?: () => void;
}

export type Form<Values extends FormikValues> = ReturnType<
  typeof useForm<Values, unknown>
>;

/** A Formik form that is validated and parsed by a Valibot schema. */
export function useForm<Values extends FormikValues, Output>({
  schema,
  onSubmit,
  ...formikOptions
}: FormOptions<Values, Output>) {
  const submission = useMutation({
    mutationFn: async (values: Values) => onSubmit?.(v.parse(schema, values)),
  });
  const formik = useFormik<Values>({
    ...formikOptions,
    validate: values => listFieldErrors(schema, values),
    // A blur can reformat the text, and validating it would see the old text.
    validateOnBlur: false,
    onSubmit: (values, {setSubmitting}) =>
      submission.mutate(values, {onSettled: () => setSubmitting(false)}),
  });

  function getFieldProps<Name extends keyof Values & string>(
    name: Name,
  ): FieldProps<Values[Name]> {
    const {error, touched} = formik.getFieldMeta(name);
    return {
      value: formik.values[name],
      error: touched ? error : undefined,
      onChange: value => {
        void formik.setFieldValue(name, value);
      },
      onBlur: () => {
        void formik.setFieldTouched(name);
      },
    };
  }

  function setValues(changes: Partial<Values>): void {
    void formik.setValues(values => ({...values, ...changes}));
  }

  function submitForm(): void {
    if (!formik.isSubmitting) {
      void formik.submitForm();
    }
  }

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    isSubmitted: submission.isSuccess,
    /** True after a submit attempt, for as long as a field is invalid. */
    hasFieldErrors: formik.submitCount > 0 && !formik.isValid,
    submitError: submission.error,
    getFieldProps,
    setValues,
    submitForm,
  };
}

function listFieldErrors<Values>(
  schema: v.GenericSchema<Values, unknown>,
  values: Values,
): FormikErrors<Values> {
  const {issues = []} = v.safeParse(schema, values, {abortPipeEarly: true});
  return issues.reduce<FormikErrors<Values>>(
    (errors, issue) => setIn(errors, v.getDotPath(issue) ?? '', issue.message),
    {},
  );
}
