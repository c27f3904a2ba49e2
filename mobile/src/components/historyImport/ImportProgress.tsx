import type { HistoryImport } from '@fullspin/contract/imports';
import Import from 'lucide-react-native/icons/import';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '../../constants/theme';
import AppText from '../AppText';
import EmptyState from '../EmptyState';
import ProportionBar from '../ProportionBar';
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
      <View
        accessible
        role="progressbar"
        aria-label={t('historyImport.runningTitle')}
        aria-valuemin={0}
        aria-valuemax={rowCount}
        aria-valuenow={processedRowCount}
      >
        <ProportionBar
          fraction={processedRowCount / rowCount}
          height={SPACING.sm}
        />
      </View>
      <AppText variant="secondary" color="secondary" isCentered>
        {processedRowCount < rowCount
          ? t('historyImport.progress', { processedRowCount, count: rowCount })
          : t('historyImport.savingRatings')}
      </AppText>
    </ScrollContent>
  );
};

export default ImportProgress;
