import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHROME_MAX_FONT_SCALE, SIZES } from '../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';
import { useIsCompact } from '../hooks/useIsCompact';

interface Props {
  value: string;
  label: string;
  onPress?: () => void;
}

/** A large number over its label. Figures in a row share its width equally. */
const Figure = ({ value, label, onPress }: Props): ReactElement => {
  const isCompact = useIsCompact();
  const content = (
    <>
      <AppText
        variant={isCompact ? 'title' : 'figure'}
        numberOfLines={1}
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
      >
        {value}
      </AppText>
      <AppText
        variant="label"
        color="secondary"
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        isCentered
      >
        {label}
      </AppText>
    </>
  );
  const sharedProps = {
    'aria-label': `${value} ${label}`,
    style: styles.figure,
  };

  return onPress ? (
    <Touchable {...sharedProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...sharedProps} accessible role="group">
      {content}
    </View>
  );
};

export default Figure;

const styles = StyleSheet.create({
  figure: { flex: 1, minHeight: SIZES.touchTarget, alignItems: 'center' },
});
