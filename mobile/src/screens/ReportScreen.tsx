import { LIMITS } from '@fullspin/contract/limits';
import {
  createReportSchema,
  REPORT_REASONS,
  type ReportReason,
} from '@fullspin/contract/reports';
import type { ReactElement } from 'react';

import AppText from '../components/AppText';
import Button from '../components/Button';
import ErrorText from '../components/ErrorText';
import RadioChips from '../components/RadioChips';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import TextField from '../components/TextField';
import { useForm } from '../hooks/useForm';
import { useToast } from '../hooks/useToast';
import { useTranslation } from '../hooks/useTranslation';
import { useUnsavedChangesGuard } from '../hooks/useUnsavedChangesGuard';
import { useCreateReportMutation } from '../redux/api/moderation';
import type { StackScreenProps } from '../types/navigation';

const formSchema = createReportSchema.pick({ reason: true, note: true });

const ReportScreen = ({
  navigation,
  route: { params: target },
}: StackScreenProps<'Report'>): ReactElement => {
  const { t } = useTranslation();
  const showToast = useToast();
  const [createReport] = useCreateReportMutation();

  const form = useForm({
    schema: formSchema,
    initialValues: { reason: null as ReportReason | null, note: '' },
    onSubmit: async fields => {
      await createReport({ ...target, ...fields }).unwrap();
      showToast(t('moderation.reportSent'));
      allowLeaving();
      navigation.goBack();
    },
  });
  const allowLeaving = useUnsavedChangesGuard(form.values.note.trim() !== '');

  return (
    <Screen title={t('moderation.reportTitle')}>
      <ScrollContent>
        <AppText variant="title">
          {t(`moderation.questions.${target.targetType}`)}
        </AppText>
        <RadioChips
          label={t('moderation.reason')}
          options={REPORT_REASONS.map(value => ({
            value,
            label: t(`moderation.reasons.${value}`),
          }))}
          value={form.values.reason}
          onChange={reason => form.setFieldValue('reason', reason)}
        />
        <TextField
          label={t('moderation.noteLabel')}
          {...form.getTextFieldProps('note')}
          characterLimit={LIMITS.reportNoteMaxLength}
          multiline
        />
        <ErrorText message={form.submitError} />
        <Button
          label={t('moderation.sendReport')}
          isDisabled={form.values.reason === null}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
        <AppText variant="secondary" color="secondary">
          {t('moderation.reportExplanation')}
        </AppText>
      </ScrollContent>
    </Screen>
  );
};

export default ReportScreen;
