import {
  ACCOUNT_PURGE_DELAY_DAYS,
  deleteAccountSchema,
  isDeletionConfirmed,
} from '@fullspin/contract/account';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import AppText from '../components/AppText';
import Button from '../components/Button';
import ErrorText from '../components/ErrorText';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import TextField from '../components/TextField';
import { VERBATIM_INPUT } from '../constants/inputs';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useExportData } from '../hooks/useExportData';
import { useForm } from '../hooks/useForm';
import { useToast } from '../hooks/useToast';
import { useTranslation } from '../hooks/useTranslation';
import { useDeleteAccountMutation } from '../redux/api/auth';
import { selectProfile } from '../redux/session';
import { signOut } from '../redux/sessionThunks';

const DeleteAccountScreen = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const handle = useAppSelector(selectProfile)?.handle ?? '';
  const { exportData, isExporting } = useExportData();
  const [deleteAccount] = useDeleteAccountMutation();
  const form = useForm({
    schema: deleteAccountSchema,
    initialValues: { confirmation: '' },
    onSubmit: async ({ confirmation }) => {
      await deleteAccount(confirmation).unwrap();
      await dispatch(signOut());
      showToast(t('settings.deletionStarted'));
    },
  });

  return (
    <Screen title={t('settings.deleteAccount')}>
      <ScrollContent>
        <AppText>
          {t('settings.deleteIntro', { days: ACCOUNT_PURGE_DELAY_DAYS })}
        </AppText>
        <Button
          label={t('settings.exportFirst')}
          icon={Share}
          variant="secondary"
          isLoading={isExporting}
          onPress={exportData}
        />
        <TextField
          label={t('settings.deleteConfirmation', { handle })}
          {...VERBATIM_INPUT}
          {...form.getTextFieldProps('confirmation')}
        />
        <ErrorText message={form.submitError} />
        <Button
          label={t('settings.deleteForever')}
          variant="destructive"
          isDisabled={
            isExporting ||
            !isDeletionConfirmed(form.values.confirmation, handle)
          }
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ScrollContent>
    </Screen>
  );
};

export default DeleteAccountScreen;
