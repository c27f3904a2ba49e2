import type { SampleRow } from '@fullspin/contract/imports';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { joinDetails } from '../../utils/albums';
import AppText from '../AppText';
import Stars from '../Stars';

interface Props {
  row: SampleRow;
}

const SampleRowItem = ({ row }: Props): ReactElement => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const details = joinDetails([
    row.listenedOn &&
      t('historyImport.listenedOn', { date: formatDate(row.listenedOn) }),
    row.isListenLater && t('historyImport.goesToListenLater'),
  ]);

  return (
    <View style={styles.item}>
      <View style={styles.titleRow}>
        <AppText numberOfLines={2} isBold style={styles.title}>
          {row.title}
        </AppText>
        {row.stars !== null && <Stars value={row.stars} />}
      </View>
      <AppText variant="secondary" color="secondary" numberOfLines={1}>
        {joinDetails([row.artistName, row.year])}
      </AppText>
      {details !== '' && (
        <AppText variant="label" color="secondary">
          {details}
        </AppText>
      )}
      {row.reviewExcerpt !== null && (
        <AppText variant="secondary" numberOfLines={2}>
          {row.reviewExcerpt}
        </AppText>
      )}
    </View>
  );
};

export default SampleRowItem;

const styles = StyleSheet.create({
  item: { gap: SPACING.xxs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
