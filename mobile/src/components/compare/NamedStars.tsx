import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import AppText from '../AppText';
import Stars from '../Stars';

interface Props {
  name: string;
  stars: number;
}

const NamedStars = ({ name, stars }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}: ${t('common.stars', { count: stars })}`}
      style={styles.row}
    >
      <Stars value={stars} />
      <AppText
        variant="label"
        color="secondary"
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </AppText>
    </View>
  );
};

export default NamedStars;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
