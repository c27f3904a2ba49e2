import { LIMITS } from '@fullspin/contract/limits';
import {
  createReportSchema,
  REPORT_REASONS,
  type ReportReason,
} from '@fullspin/contract/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../components/AppText';
import Button from '../components/Button';
import Chip from '../components/Chip';
import ErrorText from '../components/ErrorText';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import TextField from '../components/TextField';
import { SPACING } from '../constants/theme';
import { useForm } from '../hooks/useForm';
import { useToast } from '../hooks/useToast';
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
        <View
          role="radiogroup"
          aria-label={t('moderation.reason')}
          style={styles.reasons}
        >
          {REPORT_REASONS.map(reason => (
            <Chip
              key={reason}
              role="radio"
              label={t(`moderation.reasons.${reason}`)}
              isSelected={reason === form.values.reason}
              onPress={() => form.setFieldValue('reason', reason)}
            />
          ))}
        </View>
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

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
