import type { Album } from '@fullspin/contract/albums';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAlbumSearch } from '../../hooks/useAlbumSearch';
import { useTranslation } from '../../hooks/useTranslation';
import AlbumRow from '../AlbumRow';
import SectionTitle from '../SectionTitle';

const MAX_MATCH_COUNT = 3;

interface Props {
  text: string;
  onSelect: (album: Album) => void;
}

/** Existing albums that resemble the one being added. */
const LikelyMatches = ({ text, onSelect }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const { data: albums = [] } = useAlbumSearch(text);
  if (albums.length === 0) {
    return null;
  }

  return (
    <View style={styles.section}>
      <SectionTitle title={t('search.likelyMatches')} />
      {albums.slice(0, MAX_MATCH_COUNT).map(album => (
        <AlbumRow
          key={album.id}
          album={album}
          onPress={() => onSelect(album)}
        />
      ))}
    </View>
  );
};

export default LikelyMatches;

const styles = StyleSheet.create({
  section: { marginHorizontal: -SPACING.lg },
});
