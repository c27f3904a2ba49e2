import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import AppText from '../AppText';
import Touchable from '../Touchable';

/** The relative widths of the blurred words in each line. */
const LINES = [
  [5, 3, 7, 2, 6, 4],
  [3, 8, 4, 5, 2, 6],
  [6, 2, 5, 7, 3, 4],
];

interface Props {
  onReveal: () => void;
}

/** Blurred shapes in place of the text, which is thereby absent from the screen and the accessibility tree. */
const SpoilerCover = ({ onReveal }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onReveal} style={styles.cover}>
      <View style={[StyleSheet.absoluteFill, styles.lines]}>
        {LINES.map((widths, lineIndex) => (
          <View key={lineIndex} style={styles.line}>
            {widths.map(flex => (
              <View key={flex} style={[styles.word, { flex }]} />
            ))}
          </View>
        ))}
      </View>
      <View style={styles.label}>
        <EyeOff color={COLORS.text} size={SIZES.smallIcon} />
        <AppText variant="label" isBold style={styles.text}>
          {t('album.showSpoilers')}
        </AppText>
      </View>
    </Touchable>
  );
};

export default SpoilerCover;

const styles = StyleSheet.create({
  cover: { minHeight: 64, alignItems: 'center', justifyContent: 'center' },
  lines: { justifyContent: 'space-around', paddingHorizontal: SPACING.xs },
  line: { flexDirection: 'row', gap: SPACING.md },
  word: {
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.control,
    boxShadow: `0 0 7px 4px ${COLORS.outline}`,
  },
  label: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.well,
  },
  text: { flexShrink: 1 },
});
