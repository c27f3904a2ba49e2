import type { PeriodTotals } from '@fullspin/contract/diary';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import Figure from '../Figure';

interface Props {
  totals: PeriodTotals;
}

const DiaryFigures = ({ totals }: Props): ReactElement => {
  const { t } = useTranslation();
  const { formatNumber, formatAverage } = useFormatters();
  const { listenCount, albumCount, starSum, starredCount } = totals;
  return (
    <View style={styles.row}>
      <Figure
        value={formatNumber(listenCount)}
        label={t('diary.listensLabel', { count: listenCount })}
      />
      <Figure
        value={formatNumber(albumCount)}
        label={t('diary.albumsLabel', { count: albumCount })}
      />
      <Figure
        value={formatAverage(starSum, starredCount)}
        label={t('diary.averageLabel')}
      />
    </View>
  );
};

export default DiaryFigures;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
