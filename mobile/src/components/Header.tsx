import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CHROME_MAX_FONT_SCALE,
  SIZES,
  SPACING,
  type TextVariant,
} from '../constants/theme';
import { useTranslation } from '../hooks/useTranslation';
import AppText from './AppText';
import IconButton from './IconButton';

export interface HeaderProps {
  title?: string;
  titleVariant?: TextVariant;
  /** Defaults to a Back button. Pass null for none. */
  left?: ReactNode;
  /** Icon buttons, as many as `rightButtonCount`. */
  right?: ReactNode;
  rightButtonCount?: 1 | 2;
}

const Header = ({
  title,
  titleVariant = 'title',
  left,
  right,
  rightButtonCount = 1,
}: HeaderProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {left === undefined ? (
          <IconButton
            icon={ArrowLeft}
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        ) : (
          left
        )}
      </View>
      <View
        style={[styles.spacer, rightButtonCount === 2 && styles.wideSpacer]}
      />
      {Boolean(title) && (
        <AppText
          role="heading"
          variant={titleVariant}
          numberOfLines={1}
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={styles.spacer} />
      <View style={styles.side}>{right}</View>
    </View>
  );
};

export default Header;

const styles = StyleSheet.create({
  // The icons' touch targets supply the rest of the 16-point edge padding.
  header: {
    height: SIZES.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs + SPACING.xxs,
  },
  side: {
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  spacer: { flexGrow: 1 },
  // Offsets the second button to centre the title, and collapses before a long title is truncated.
  wideSpacer: { width: SIZES.touchTarget, flexShrink: 10_000 },
  title: { flexShrink: 1 },
});
