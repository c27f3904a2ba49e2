import type { EntryCounts } from '@fullspin/contract/imports';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import AppText from '../AppText';
import Figure from '../Figure';

const COUNT_NAMES = [
  'ratingCount',
  'logCount',
  'reviewCount',
  'listenLaterCount',
] as const;

interface Props {
  title: string;
  subtitle: string;
  counts: EntryCounts;
}

const ImportSummary = ({ title, subtitle, counts }: Props): ReactElement => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View style={styles.summary}>
      <AppText role="heading" variant="title" numberOfLines={2} isCentered>
        {title}
      </AppText>
      <AppText
        variant="secondary"
        color="secondary"
        numberOfLines={2}
        isCentered
      >
        {subtitle}
      </AppText>
      <View style={styles.figures}>
        {COUNT_NAMES.map(name => (
          <Figure
            key={name}
            value={formatNumber(counts[name])}
            label={t(`historyImport.${name}`, { count: counts[name] })}
          />
        ))}
      </View>
    </View>
  );
};

export default ImportSummary;

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  figures: { flexDirection: 'row', marginTop: SPACING.md },
});
