import type { Album } from '@fullspin/contract/albums';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/theme';
import { useAlbumSearch } from '../../hooks/useAlbumSearch';
import AlbumRow from '../AlbumRow';
import AlbumSearchResults from '../search/AlbumSearchResults';
import SearchField from '../SearchField';

interface Props {
  onPick: (album: Album) => void;
  onClose: () => void;
}

/** Covers the form, which keeps its input and scroll position. Back closes only the picker. */
const PinnedAlbumPicker = ({ onPick, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useAlbumSearch(text);
  usePreventRemove(true, onClose);

  return (
    <View style={[StyleSheet.absoluteFill, styles.picker]}>
      <SearchField
        label={t('profile.searchAlbums')}
        value={text}
        onChangeText={setText}
        autoFocus
      />
      <AlbumSearchResults
        search={search}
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
