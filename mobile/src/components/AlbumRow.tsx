import type { Album } from '@fullspin/contract/albums';
import type { ReactElement } from 'react';

import { SIZES } from '../constants/theme';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { formatAlbumCredit } from '../utils/albums';
import Cover from './Cover';
import BookmarkButton from './listenLater/BookmarkButton';
import ListRow, { type ListRowProps } from './ListRow';

interface Props extends Partial<ListRowProps> {
  album: Album;
  /** False for a row whose menu offers the bookmark. */
  hasBookmark?: boolean;
}

/** Opens the Album screen unless `onPress` is given. The bookmark precedes `trailing`. */
const AlbumRow = ({
  album,
  hasBookmark = true,
  onPress,
  trailing,
  ...rowProps
}: Props): ReactElement => {
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<Cover album={album} size={SIZES.rowCover} />}
      title={album.title}
      subtitle={formatAlbumCredit(album)}
      onPress={
        onPress ?? (() => navigation.navigate('Album', { albumId: album.id }))
      }
      trailing={
        <>
          {hasBookmark && <BookmarkButton album={album} />}
          {trailing}
        </>
      }
      {...rowProps}
    />
  );
};

export default AlbumRow;
