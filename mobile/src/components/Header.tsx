import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  CHROME_MAX_FONT_SCALE,
  SIZES,
  SPACING,
  type TextVariant,
} from '../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';

export interface HeaderProps {
  title?: string;
  titleVariant?: TextVariant;
  /** Defaults to a Back button. Pass null for none. */
  left?: ReactNode;
  /** Up to two icon buttons. */
  right?: ReactNode;
}

const Header = ({
  title,
  titleVariant = 'title',
  left,
  right,
}: HeaderProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Equal sides centre the title.
  const sideStyle = [styles.side, Boolean(right) && styles.twoButtonSide];

  return (
    <View style={styles.header}>
      <View style={sideStyle}>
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
      {Boolean(title) && (
        <AppText
          role="heading"
          variant={titleVariant}
          numberOfLines={1}
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          isCentered
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[sideStyle, styles.right]}>{right}</View>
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
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs + SPACING.xxs,
  },
  side: {
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  twoButtonSide: { minWidth: SIZES.touchTarget * 2 },
  right: { justifyContent: 'flex-end' },
  title: { flex: 1 },
});
