import {
  type Credentials,
  newPasswordSchema,
  passwordSchema,
  type SetPasswordInput,
  signInCodeSchema,
} from '@fullspin/contract/auth';
import { LIMITS } from '@fullspin/contract/limits';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';

import { CODE_INPUT, PASSWORD_INPUT } from '../../constants/inputs';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useForm } from '../../hooks/useForm';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import {
  useRequestCodeMutation,
  useSetPasswordMutation,
} from '../../redux/api/auth';
import AppText from '../AppText';
import Button from '../Button';
import ErrorText from '../ErrorText';
import ScrollContent from '../ScrollContent';
import TextField from '../TextField';

const withCodeSchema: z.ZodType<SetPasswordInput> = z.object({
  newPassword: newPasswordSchema,
  code: signInCodeSchema,
});
const withPasswordSchema: z.ZodType<SetPasswordInput> = z.object({
  newPassword: newPasswordSchema,
  currentPassword: passwordSchema,
});

const PasswordForm = ({ email, hasPassword }: Credentials): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [setPassword] = useSetPasswordMutation();
  const [requestCode, codeRequest] = useRequestCodeMutation();
  const [isUsingCode, setIsUsingCode] = useState(!hasPassword);

  const form = useForm({
    schema: isUsingCode ? withCodeSchema : withPasswordSchema,
    initialValues: { code: '', currentPassword: '', newPassword: '' },
    onSubmit: async input => {
      await setPassword(input).unwrap();
      showToast(t('settings.passwordSaved'));
      navigation.goBack();
    },
  });

  const sendCode = (): void => {
    setIsUsingCode(true);
    void requestCode(email);
  };

  return (
    <ScrollContent>
      <AppText color="secondary">
        {t('settings.passwordIntro', { email })}
      </AppText>
      {isUsingCode ? (
        <TextField
          key="code"
          label={t('auth.code')}
          hint={
            codeRequest.isSuccess
              ? t('settings.codeSent', { email })
              : t('settings.codeHint')
          }
          {...CODE_INPUT}
          {...form.getTextFieldProps('code')}
        />
      ) : (
        <TextField
          key="password"
          label={t('settings.currentPassword')}
          {...PASSWORD_INPUT}
          {...form.getTextFieldProps('currentPassword')}
        />
      )}
      <Button
        label={t(isUsingCode ? 'auth.sendCode' : 'auth.useCode')}
        variant="secondary"
        size="small"
        isLoading={codeRequest.isLoading}
        onPress={sendCode}
      />
      <ErrorText
        message={codeRequest.error && getErrorMessage(codeRequest.error)}
      />
      <TextField
        label={t('settings.newPassword')}
        hint={t('settings.newPasswordHint', {
          limit: LIMITS.passwordMinLength,
        })}
        {...PASSWORD_INPUT}
        autoComplete="new-password"
        onSubmitEditing={form.submitForm}
        {...form.getTextFieldProps('newPassword')}
      />
      <ErrorText message={form.submitError} />
      <Button
        label={t('settings.savePassword')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </ScrollContent>
  );
};

export default PasswordForm;
