import type { FieldErrorParams } from '@fullspin/contract/errors';
import { useCallback } from 'react';
import type { z } from 'zod';

import { useTranslation } from './useTranslation';

/** Returns a Formik `validate` function that reports the first error of each field, translated. */
export const useFormValidator = (
  schema: z.ZodType,
): ((values: unknown) => Record<string, string>) => {
  const { t } = useTranslation();
  return useCallback(
    values => {
      const errors: Record<string, string> = {};
      for (const issue of schema.safeParse(values).error?.issues ?? []) {
        const params =
          issue.code === 'custom'
            ? (issue.params as FieldErrorParams | undefined)
            : undefined;
        errors[String(issue.path[0])] ??= params
          ? t(`fieldErrors.${params.code}`, { limit: params.limit })
          : t('errors.validation_failed');
      }
      return errors;
    },
    [schema, t],
  );
};
