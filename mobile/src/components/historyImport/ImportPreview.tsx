import type {
  HistoryImport,
  ImportOptionChanges,
} from '@fullspin/contract/imports';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useTranslation } from '../../hooks/useTranslation';
import {
  useConfirmImportMutation,
  useDiscardImportPreviewMutation,
  useUpdateImportOptionsMutation,
} from '../../redux/api/imports';
import { joinDetails } from '../../utils/albums';
import ActionBar from '../ActionBar';
import AppText from '../AppText';
import Button from '../Button';
import ImportSummary from './ImportSummary';
import PreviewDetails from './PreviewDetails';
import PreviewQuestions from './PreviewQuestions';

interface Props {
  historyImport: HistoryImport;
}

const ImportPreview = ({ historyImport }: Props): ReactElement => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [updateOptions, update] = useUpdateImportOptionsMutation();
  const [confirmImport, { isLoading: isConfirming }] =
    useConfirmImportMutation();
  const [discardPreview, { isLoading: isDiscarding }] =
    useDiscardImportPreviewMutation();
  const [errorMessage, setErrorMessage] = useState<string>();
  const { id: importId, format, options, preview, rowCount } = historyImport;

  const showRequestError = async (
    request: Promise<{ error?: unknown }>,
  ): Promise<void> => {
    setErrorMessage(undefined);
    const { error } = await request;
    if (error) {
      setErrorMessage(getErrorMessage(error));
    }
  };

  // One update at a time, so that the preview on screen always belongs to the options on screen.
  const changeOptions = (changes: ImportOptionChanges): void => {
    if (!update.isLoading) {
      showRequestError(
        updateOptions({ importId, options: { ...options, ...changes } }),
      );
    }
  };
  const pendingOptions = update.isLoading
    ? update.originalArgs?.options
    : undefined;

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <ImportSummary
          title={historyImport.fileName}
          subtitle={joinDetails([
            t(`historyImport.formats.${format}`),
            t('historyImport.rows', { count: rowCount }),
          ])}
          counts={preview}
        />
        <AppText variant="label" color="secondary" isCentered>
          {t(
            preview.reviewCount > 0
              ? 'historyImport.previewNoteWithReviews'
              : 'historyImport.previewNote',
          )}
        </AppText>
        {historyImport.questions.length > 0 && (
          <PreviewQuestions
            file={historyImport}
            options={pendingOptions ?? options}
            onChange={changeOptions}
          />
        )}
        <PreviewDetails historyImport={historyImport} />
      </ScrollView>
      <ActionBar errorMessage={errorMessage}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          isLoading={isDiscarding}
          isDisabled={isConfirming}
          onPress={() => showRequestError(discardPreview(importId))}
          style={styles.button}
        />
        <Button
          label={t('historyImport.confirm')}
          isLoading={isConfirming || update.isLoading}
          isDisabled={isDiscarding || preview.refusedRowCount === rowCount}
          onPress={() => showRequestError(confirmImport({ importId, options }))}
          style={styles.button}
        />
      </ActionBar>
    </>
  );
};

export default ImportPreview;

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg },
  button: { flex: 1 },
});
