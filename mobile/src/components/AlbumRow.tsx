import type { Album } from '@fullspin/contract/albums';
import type { ReactElement } from 'react';

import { SIZES } from '../constants/theme';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { formatAlbumCredit } from '../utils/albums';
import Cover from './Cover';
import ListRow, { type ListRowProps } from './ListRow';

interface Props extends Partial<ListRowProps> {
  album: Album;
}

/** Opens the Album screen unless `onPress` is given. */
const AlbumRow = ({ album, onPress, ...rowProps }: Props): ReactElement => {
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<Cover album={album} size={SIZES.rowCover} />}
      title={album.title}
      subtitle={formatAlbumCredit(album)}
      onPress={
        onPress ?? (() => navigation.navigate('Album', { albumId: album.id }))
      }
      {...rowProps}
    />
  );
};

export default AlbumRow;
