import { LIMITS } from '@fullspin/contract/limits';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ApiError, toApiError } from '../../api/apiError';
import { SPACING } from '../../constants/theme';
import { useDevice } from '../../hooks/useDevice';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useTranslation } from '../../hooks/useTranslation';
import { useUploadHistoryFileMutation } from '../../redux/api/imports';
import Button from '../Button';
import ErrorText from '../ErrorText';

interface Props {
  label: string;
  variant?: 'primary' | 'secondary';
}

/** Picks a history file and uploads it, which makes its preview the latest import. */
const ChooseFileButton = ({ label, variant }: Props): ReactElement => {
  const { t } = useTranslation();
  const { filePicker } = useDevice();
  const requireMember = useRequireMember();
  const getErrorMessage = useErrorMessage();
  const [uploadHistoryFile, { isLoading }] = useUploadHistoryFileMutation();
  const [error, setError] = useState<ApiError>();

  const chooseFile = async (): Promise<void> => {
    try {
      const pickResult = await filePicker.pickFile();
      if (pickResult.status !== 'picked') {
        return;
      }
      if ((pickResult.file.sizeBytes ?? 0) > LIMITS.historyFileMaxBytes) {
        setError({ code: 'payload_too_large' });
        return;
      }
      setError(undefined);
      await uploadHistoryFile(pickResult.file).unwrap();
    } catch (cause) {
      setError(toApiError(cause));
    }
  };

  const getFileErrorMessage = (fileError: ApiError): string => {
    switch (fileError.code) {
      case 'invalid_file':
        return t('historyImport.notUtf8');
      case 'payload_too_large':
        return t('historyImport.tooLarge', {
          megabytes: LIMITS.historyFileMaxBytes / 2 ** 20,
          rowCount: LIMITS.historyMaxRowCount,
        });
      default:
        return getErrorMessage(fileError);
    }
  };

  return (
    <View style={styles.container}>
      <Button
        label={isLoading ? t('historyImport.readingFile') : label}
        icon={FileUp}
        variant={variant}
        isLoading={isLoading}
        onPress={() => requireMember(chooseFile)}
      />
      <ErrorText message={error && getFileErrorMessage(error)} />
    </View>
  );
};

export default ChooseFileButton;

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
