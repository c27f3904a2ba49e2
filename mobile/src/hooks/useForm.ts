import { type FormikHelpers, type FormikProps, useFormik } from 'formik';
import { type RefCallback, useEffect, useEffectEvent, useRef } from 'react';
import type { TextInput } from 'react-native';
import type { z } from 'zod';

import { toApiError } from '../api/apiError';
import { useErrorMessage } from './useErrorMessage';
import { useFormValidator } from './useFormValidator';

interface FormOptions<Values, Output> {
  schema: z.ZodType<Output>;
  initialValues: Values;
  /** Receives the parsed values. What it throws becomes a field's error or `submitError`, and the form keeps its input. */
  onSubmit(output: Output, helpers: FormikHelpers<Values>): Promise<unknown>;
}

interface TextFieldProps {
  ref: RefCallback<TextInput>;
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

/** Formik with a zod schema and translated errors. A failed submit focuses the first invalid text field, which scrolls it into view. */
export const useForm = <Values extends object, Output>({
  schema,
  initialValues,
  onSubmit,
}: FormOptions<Values, Output>): Form<Values> => {
  const getErrorMessage = useErrorMessage();
  const inputsByName = useRef(new Map<string, TextInput | null>());
  const formik = useFormik<Values>({
    initialValues,
    validate: useFormValidator(schema),
    onSubmit: async (values, helpers) => {
      helpers.setStatus(undefined);
      try {
        await onSubmit(schema.parse(values), helpers);
      } catch (error) {
        const fieldName = Object.keys(toApiError(error).fields ?? {}).find(
          name => inputsByName.current.get(name),
        );
        if (fieldName) {
          helpers.setFieldError(fieldName, getErrorMessage(error));
        } else {
          helpers.setStatus(getErrorMessage(error));
        }
      }
    },
  });

  const getFieldError = (name: string): string | undefined =>
    formik.submitCount > 0 ? formik.getFieldMeta(name).error : undefined;

  const focusInvalidField = useEffectEvent(() => {
    const [, input] =
      [...inputsByName.current].find(([name]) => getFieldError(name)) ?? [];
    input?.focus();
  });
  useEffect(() => {
    if (!formik.isSubmitting) {
      focusInvalidField();
    }
  }, [formik.isSubmitting, formik.submitCount]);

  return {
    ...formik,
    submitForm: async () =>
      formik.isSubmitting ? undefined : formik.submitForm(),
    submitError: formik.status as string | undefined,
    getFieldError,
    getTextFieldProps: name => ({
      ref: input => {
        inputsByName.current.set(name, input);
      },
      value: String(formik.values[name]),
      error: getFieldError(name),
      onChangeText: text => {
        // The last submission's error no longer describes the input.
        formik.setStatus(undefined);
        void formik.setFieldValue(name, text);
      },
    }),
  };
};
