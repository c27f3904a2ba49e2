import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CHROME_MAX_FONT_SCALE } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../AppText';

const COLUMN_WIDTH = 30;

interface Props {
  date: string;
}

const ListenDay = ({ date }: Props): ReactElement => {
  const { formatWeekday } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const minWidth = COLUMN_WIDTH * Math.min(fontScale, CHROME_MAX_FONT_SCALE);
  return (
    <View style={[styles.column, { minWidth }]}>
      <AppText variant="title" maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
        {Number(date.slice(8))}
      </AppText>
      <AppText
        variant="time"
        color="secondary"
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
      >
        {formatWeekday(date)}
      </AppText>
    </View>
  );
};

export default ListenDay;

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
});
