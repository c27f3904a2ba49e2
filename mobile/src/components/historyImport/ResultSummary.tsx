import type { HistoryImport, ImportResult } from '@fullspin/contract/imports';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { joinDetails } from '../../utils/albums';
import { toLocalDate } from '../../utils/dates';
import AppText from '../AppText';
import Button from '../Button';
import ChooseFileButton from './ChooseFileButton';
import ImportCard from './ImportCard';
import ImportSummary from './ImportSummary';

const OUTCOME_NAMES = [
  'importedRowCount',
  'unchangedRowCount',
  'refusedRowCount',
] as const;

interface Props {
  historyImport: HistoryImport;
  result: ImportResult;
}

const ResultSummary = ({
  historyImport: { fileName, createdAt, rowCount },
  result,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { formatNumber, formatShortDate } = useFormatters();
  const navigation = useAppNavigation();
  const hasOnlyRatings = result.logCount === 0 && result.ratingCount > 0;

  const openDiary = (): void =>
    navigation.popTo('Tabs', {
      screen: 'Diary',
      params: hasOnlyRatings ? { showsRatings: true } : undefined,
    });

  return (
    <View style={styles.summary}>
      <ImportSummary
        title={t('historyImport.doneTitle')}
        subtitle={joinDetails([
          fileName,
          formatShortDate(toLocalDate(new Date(createdAt))),
        ])}
        counts={result}
      />
      <ImportCard title={t('historyImport.rows', { count: rowCount })}>
        {OUTCOME_NAMES.map(name => (
          <View key={name} accessible style={styles.row}>
            <AppText color="secondary" style={styles.label}>
              {t(`historyImport.outcomes.${name}`)}
            </AppText>
            <AppText isBold>{formatNumber(result[name])}</AppText>
          </View>
        ))}
      </ImportCard>
      <View style={styles.buttons}>
        <Button
          label={t(
            hasOnlyRatings
              ? 'historyImport.openRatings'
              : 'historyImport.openDiary',
          )}
          onPress={openDiary}
        />
        <ChooseFileButton
          label={t('historyImport.chooseAnotherFile')}
          variant="secondary"
        />
      </View>
    </View>
  );
};

export default ResultSummary;

const styles = StyleSheet.create({
  summary: { gap: SPACING.lg, padding: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
  buttons: { gap: SPACING.sm },
});
