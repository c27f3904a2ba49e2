import type { ScoreRange } from '@fullspin/contract/imports';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import AppText from '../AppText';
import Stars from '../Stars';
import ImportCard from './ImportCard';

interface Props {
  ranges: ScoreRange[];
}

const ScoreRanges = ({ ranges }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <ImportCard title={t('historyImport.scoresTitle')}>
      {ranges.map(({ stars, minScore, maxScore, rowCount }) => (
        <View key={stars} style={styles.row}>
          <AppText style={styles.scores}>
            {minScore === maxScore
              ? minScore
              : t('historyImport.scoreRange', { minScore, maxScore })}
          </AppText>
          <Stars value={stars} />
          <AppText variant="secondary" color="secondary" style={styles.count}>
            {t('historyImport.rows', { count: rowCount })}
          </AppText>
        </View>
      ))}
    </ImportCard>
  );
};

export default ScoreRanges;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  scores: { flex: 1 },
  count: { flex: 1, textAlign: 'right' },
});
