import type { HistoryImport } from '@fullspin/contract/imports';
import Import from 'lucide-react-native/icons/import';
import type { ReactElement } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import AppText from '../AppText';
import EmptyState from '../EmptyState';
import ProgressBar from '../ProgressBar';
import ScrollContent from '../ScrollContent';

interface Props {
  historyImport: HistoryImport;
}

const ImportProgress = ({
  historyImport: { processedRowCount, rowCount },
}: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon={Import}
        title={t('historyImport.runningTitle')}
        message={t('historyImport.runningMessage')}
      />
      <ProgressBar
        label={t('historyImport.runningTitle')}
        value={processedRowCount}
        maxValue={rowCount}
      />
      <AppText variant="secondary" color="secondary" isCentered>
        {processedRowCount < rowCount
          ? t('historyImport.progress', { processedRowCount, count: rowCount })
          : t('historyImport.savingRatings')}
      </AppText>
    </ScrollContent>
  );
};

export default ImportProgress;
