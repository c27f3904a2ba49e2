import { emailSchema, passwordSchema } from '@fullspin/contract/auth';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';

import { EMAIL_INPUT, PASSWORD_INPUT } from '../../constants/inputs';
import { useForm } from '../../hooks/useForm';
import { useTranslation } from '../../hooks/useTranslation';
import { useRequestCodeMutation } from '../../redux/api/auth';
import Button from '../Button';
import ErrorText from '../ErrorText';
import TextField from '../TextField';
import { useSignIn } from './useSignIn';

const codeFormSchema = z.object({ email: emailSchema, password: z.string() });
const passwordFormSchema = codeFormSchema.extend({ password: passwordSchema });

interface Props {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

const EmailForm = ({ initialEmail, onCodeSent }: Props): ReactElement => {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const [requestCode] = useRequestCodeMutation();
  const [isUsingPassword, setIsUsingPassword] = useState(false);

  const form = useForm({
    schema: isUsingPassword ? passwordFormSchema : codeFormSchema,
    initialValues: { email: initialEmail, password: '' },
    onSubmit: async ({ email, password }) => {
      if (isUsingPassword) {
        await signIn({ email, password });
      } else {
        await requestCode(email).unwrap();
        onCodeSent(email);
      }
    },
  });

  const toggleMethod = (): void => {
    form.resetForm({ values: form.values });
    setIsUsingPassword(!isUsingPassword);
  };

  return (
    <>
      <TextField
        label={t('auth.email')}
        hint={isUsingPassword ? undefined : t('auth.emailHint')}
        onSubmitEditing={form.submitForm}
        {...EMAIL_INPUT}
        {...form.getTextFieldProps('email')}
      />
      {isUsingPassword && (
        <TextField
          label={t('auth.password')}
          onSubmitEditing={form.submitForm}
          {...PASSWORD_INPUT}
          {...form.getTextFieldProps('password')}
        />
      )}
      <ErrorText message={form.submitError} />
      <Button
        label={t(isUsingPassword ? 'common.signIn' : 'auth.sendCode')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Button
        label={t(isUsingPassword ? 'auth.useCode' : 'auth.usePassword')}
        variant="link"
        size="small"
        onPress={toggleMethod}
      />
    </>
  );
};

export default EmailForm;
