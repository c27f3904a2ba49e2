import type { Album } from '@fullspin/contract/albums';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CHROME_MAX_FONT_SCALE,
  COLORS,
  RADII,
  SIZES,
  SPACING,
} from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import { formatAlbumCredit } from '../../utils/albums';
import AppText from '../AppText';
import Cover from '../Cover';
import IconButton from '../IconButton';

interface Props {
  album: Album;
  onClose: () => void;
}

const LogSheetHeader = ({ album, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.dragHandle} />
      <View style={styles.row}>
        <Cover album={album} size={SIZES.rowCover} />
        <View style={styles.text}>
          <AppText
            role="heading"
            variant="row"
            numberOfLines={2}
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
            isBold
          >
            {album.title}
          </AppText>
          <AppText
            variant="secondary"
            color="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          >
            {formatAlbumCredit(album)}
          </AppText>
        </View>
        <IconButton
          icon={X}
          label={t('common.close')}
          color="secondary"
          onPress={onClose}
        />
      </View>
    </View>
  );
};

export default LogSheetHeader;

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingVertical: SPACING.sm },
  dragHandle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.starOutline,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs + SPACING.xxs,
  },
  text: { flex: 1, gap: SPACING.xxs, marginLeft: SPACING.md },
});
