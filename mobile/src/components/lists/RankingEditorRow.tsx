import type { Album } from '@fullspin/contract/albums';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { formatAlbumCredit } from '../../utils/albums';
import AppText from '../AppText';
import RankedCover from './RankedCover';
import SortableButton from './SortableButton';

interface Props {
  album: Album;
  index: number;
  onPress: (album: Album, index: number) => void;
}

const RankingEditorRow = ({ album, index, onPress }: Props): ReactElement => (
  <SortableButton
    label={`${index + 1}. ${album.title}`}
    onPress={() => onPress(album, index)}
    style={styles.row}
  >
    <RankedCover album={album} index={index} />
    <View style={styles.text}>
      <AppText numberOfLines={1} isBold>
        {album.title}
      </AppText>
      <AppText variant="secondary" color="secondary" numberOfLines={1}>
        {formatAlbumCredit(album)}
      </AppText>
    </View>
    <GripVertical color={COLORS.secondary} size={SIZES.icon} />
  </SortableButton>
);

export default memo(RankingEditorRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    backgroundColor: COLORS.page,
  },
  text: { flex: 1, gap: SPACING.xxs },
});
