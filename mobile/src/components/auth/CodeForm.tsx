import {
  SIGN_IN_CODE_TTL_MINUTES,
  signInCodeSchema,
} from '@fullspin/contract/auth';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { CODE_INPUT } from '../../constants/inputs';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useForm } from '../../hooks/useForm';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import { useRequestCodeMutation } from '../../redux/api/auth';
import AppText from '../AppText';
import Button from '../Button';
import ErrorText from '../ErrorText';
import TextField from '../TextField';
import { useSignIn } from './useSignIn';

const formSchema = z.object({ code: signInCodeSchema });

interface Props {
  email: string;
  onChangeEmail: () => void;
}

const CodeForm = ({ email, onChangeEmail }: Props): ReactElement => {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [requestCode, { isLoading: isResending }] = useRequestCodeMutation();
  const form = useForm({
    schema: formSchema,
    initialValues: { code: '' },
    onSubmit: ({ code }) => signIn({ email, code }),
  });

  const resendCode = async (): Promise<void> => {
    const { error } = await requestCode(email);
    if (error) {
      form.setStatus(getErrorMessage(error));
    } else {
      form.resetForm();
      showToast(t('auth.codeResent'));
    }
  };

  return (
    <>
      <AppText isCentered>
        {t('auth.codeSent', { email, minutes: SIGN_IN_CODE_TTL_MINUTES })}
      </AppText>
      <TextField
        label={t('auth.code')}
        autoFocus
        onSubmitEditing={form.submitForm}
        {...CODE_INPUT}
        {...form.getTextFieldProps('code')}
      />
      <ErrorText message={form.submitError} />
      <Button
        label={t('common.signIn')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <View style={styles.links}>
        <Button
          label={t('auth.resendCode')}
          variant="link"
          size="small"
          isLoading={isResending}
          onPress={resendCode}
        />
        <Button
          label={t('auth.changeEmail')}
          variant="link"
          size="small"
          onPress={onChangeEmail}
        />
      </View>
    </>
  );
};

export default CodeForm;

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
  },
});
