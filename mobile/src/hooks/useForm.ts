import { type FormikHelpers, type FormikProps, useFormik } from 'formik';
import type { z } from 'zod';

import { useErrorMessage } from './useErrorMessage';
import { useFormValidator } from './useFormValidator';

interface FormOptions<Values, Output> {
  schema: z.ZodType<Output>;
  initialValues: Values;
  /** Receives the parsed values. What it throws becomes `submitError`, and the form keeps its input. */
  onSubmit(output: Output, helpers: FormikHelpers<Values>): Promise<unknown>;
}

interface TextFieldProps {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

export interface Form<Values> extends FormikProps<Values> {
  submitError: string | undefined;
  /** Returns the field's error once the user has tried to submit. */
  getFieldError(name: keyof Values & string): string | undefined;
  getTextFieldProps(name: keyof Values & string): TextFieldProps;
}

/** Formik with a zod schema and translated errors. */
export const useForm = <Values extends object, Output>({
  schema,
  initialValues,
  onSubmit,
}: FormOptions<Values, Output>): Form<Values> => {
  const getErrorMessage = useErrorMessage();
  const formik = useFormik<Values>({
    initialValues,
    validate: useFormValidator(schema),
    onSubmit: async (values, helpers) => {
      helpers.setStatus(undefined);
      try {
        await onSubmit(schema.parse(values), helpers);
      } catch (error) {
        helpers.setStatus(getErrorMessage(error));
      }
    },
  });

  const getFieldError = (name: string): string | undefined =>
    formik.submitCount > 0 ? formik.getFieldMeta(name).error : undefined;

  return {
    ...formik,
    submitForm: async () =>
      formik.isSubmitting ? undefined : formik.submitForm(),
    submitError: formik.status as string | undefined,
    getFieldError,
    getTextFieldProps: name => ({
      value: String(formik.values[name]),
      error: getFieldError(name),
      onChangeText: text => formik.setFieldValue(name, text),
    }),
  };
};
