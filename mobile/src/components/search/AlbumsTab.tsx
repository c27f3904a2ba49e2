import type { ReactElement } from 'react';

import { useAlbumSearch } from '../../hooks/useAlbumSearch';
import AlbumResultRow from './AlbumResultRow';
import AlbumSearchResults from './AlbumSearchResults';

interface Props {
  text: string;
}

const AlbumsTab = ({ text }: Props): ReactElement => {
  const search = useAlbumSearch(text);
  return (
    <AlbumSearchResults
      search={search}
      renderRow={album => <AlbumResultRow album={album} />}
    />
  );
};

export default AlbumsTab;
