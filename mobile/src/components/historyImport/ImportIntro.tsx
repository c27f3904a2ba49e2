import type { ImportFormat } from '@fullspin/contract/imports';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Import from 'lucide-react-native/icons/import';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import AppText from '../AppText';
import EmptyState from '../EmptyState';
import ScrollContent from '../ScrollContent';
import ChooseFileButton from './ChooseFileButton';
import ImportCard from './ImportCard';

const FORMATS: ImportFormat[] = [
  'rateyourmusic',
  'albumoftheyear',
  'spreadsheet',
  'fullspin',
];

interface Props {
  /** Set if the latest import failed. */
  failedFileName?: string;
}

const ImportIntro = ({ failedFileName }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      {failedFileName === undefined ? (
        <EmptyState
          icon={Import}
          title={t('historyImport.introTitle')}
          message={t('historyImport.introMessage')}
        />
      ) : (
        <EmptyState
          icon={CircleAlert}
          title={t('historyImport.failedTitle')}
          message={t('historyImport.failedMessage', {
            fileName: failedFileName,
          })}
        />
      )}
      <ChooseFileButton label={t('historyImport.chooseFile')} />
      <ImportCard title={t('historyImport.formatsTitle')}>
        {FORMATS.map(format => (
          <View key={format}>
            <AppText>{t(`historyImport.formats.${format}`)}</AppText>
            <AppText variant="secondary" color="secondary">
              {t(`historyImport.formatHints.${format}`)}
            </AppText>
          </View>
        ))}
      </ImportCard>
    </ScrollContent>
  );
};

export default ImportIntro;
