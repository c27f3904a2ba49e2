import type { ReportedRow } from '@fullspin/contract/imports';
import { LIMITS } from '@fullspin/contract/limits';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import { joinDetails } from '../../utils/albums';
import AppText from '../AppText';

interface Props {
  row: ReportedRow;
  style?: StyleProp<ViewStyle>;
}

const ReportedRowItem = ({ row, style }: Props): ReactElement => {
  const { t } = useTranslation();
  const { lineNumber, stars, finalStars, refusedValue } = row;
  const values = { ...LIMITS, stars, finalStars, value: refusedValue };

  return (
    <View accessible style={[styles.item, style]}>
      {row.title !== '' && (
        <AppText numberOfLines={2} isBold>
          {row.title}
        </AppText>
      )}
      <AppText variant="secondary" color="secondary" numberOfLines={1}>
        {joinDetails([
          lineNumber !== null && t('historyImport.line', { lineNumber }),
          row.artistName,
        ])}
      </AppText>
      {row.reason && (
        <AppText variant="secondary" color="danger">
          {t(`historyImport.reasons.${row.reason}`, values)}
        </AppText>
      )}
      {row.notices.map(notice => (
        <AppText key={notice} variant="secondary">
          {t(`historyImport.notices.${notice}`, values)}
        </AppText>
      ))}
    </View>
  );
};

export default ReportedRowItem;

const styles = StyleSheet.create({
  item: { gap: SPACING.xxs },
});
