import type { Album } from '@fullspin/contract/albums';
import { LIMITS } from '@fullspin/contract/limits';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import { insertAlbum, removeAlbum } from '../../utils/listEdits';
import AlbumRow from '../AlbumRow';
import IconButton from '../IconButton';
import AlbumPicker from '../search/AlbumPicker';

interface Props {
  albums: Album[];
  onChange: (albums: Album[]) => void;
}

/** Searches the catalogue. A tap adds a result to the end of the ranking, or takes it out again. */
const RankingAlbumPicker = ({ albums, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const showToast = useToast();

  const renderRow = (album: Album): ReactElement => {
    const isAdded = albums.some(({ id }) => id === album.id);
    const toggleAlbum = (): void => {
      const limit = LIMITS.rankingAlbumMaxCount;
      if (isAdded) {
        onChange(removeAlbum(albums, album));
      } else if (albums.length < limit) {
        onChange(insertAlbum(albums, album));
      } else {
        showToast(t('lists.listFull', { limit }));
      }
    };
    return (
      <AlbumRow
        album={album}
        onPress={toggleAlbum}
        trailing={
          <IconButton
            icon={isAdded ? CircleCheck : CirclePlus}
            color={isAdded ? 'link' : 'text'}
            label={t(isAdded ? 'lists.removeAlbum' : 'lists.addAlbum', {
              title: album.title,
            })}
            onPress={toggleAlbum}
          />
        }
      />
    );
  };

  return (
    <View style={styles.picker}>
      <AlbumPicker
        searchLabel={t('lists.searchAlbums')}
        renderRow={renderRow}
      />
    </View>
  );
};

export default RankingAlbumPicker;

const styles = StyleSheet.create({
  picker: { flex: 1, overflow: 'hidden' },
});
