import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CHROME_MAX_FONT_SCALE, SPACING } from '../../constants/theme';
import AppText from '../AppText';

const LINE_HEIGHT = 15;

/** The height of a two-line caption at a font scale of 1. */
export const CAPTION_HEIGHT = (LINE_HEIGHT + SPACING.xs) * 2;

interface Props {
  title: string;
}

/** Hidden from screen readers, because the cover above it has `title` in its label. */
const CoverCaption = ({ title }: Props): ReactElement => (
  <AppText
    aria-hidden
    variant="time"
    numberOfLines={2}
    maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
    style={styles.caption}
  >
    {title}
  </AppText>
);

export default CoverCaption;

const styles = StyleSheet.create({
  caption: { lineHeight: LINE_HEIGHT, marginVertical: SPACING.xs },
});
