import type { Album } from '@fullspin/contract/albums';
import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import AlbumRow from '../AlbumRow';
import AlbumPicker from '../search/AlbumPicker';

interface Props {
  onPick: (album: Album) => void;
  onClose: () => void;
}

/** Covers the form, which keeps its input and scroll position. Back closes only the picker. */
const PinnedAlbumPicker = ({ onPick, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  usePreventRemove(true, onClose);

  return (
    <View style={[StyleSheet.absoluteFill, styles.picker]}>
      <AlbumPicker
        searchLabel={t('profile.searchAlbums')}
        renderRow={album => (
          <AlbumRow album={album} onPress={() => onPick(album)} />
        )}
      />
    </View>
  );
};

export default PinnedAlbumPicker;

const styles = StyleSheet.create({
  picker: { backgroundColor: COLORS.page },
});
