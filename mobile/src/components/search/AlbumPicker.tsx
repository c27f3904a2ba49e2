import type { AlbumResult } from '@fullspin/contract/catalogue';
import { type ReactElement, useState } from 'react';

import { useAlbumSearch } from '../../hooks/useAlbumSearch';
import SearchField from '../SearchField';
import AlbumSearchResults from './AlbumSearchResults';

interface Props {
  searchLabel: string;
  renderRow: (album: AlbumResult) => ReactElement;
}

/** A focused search field over the catalogue's matching albums. */
const AlbumPicker = ({ searchLabel, renderRow }: Props): ReactElement => {
  const [text, setText] = useState('');
  const search = useAlbumSearch(text);
  return (
    <>
      <SearchField
        label={searchLabel}
        value={text}
        onChangeText={setText}
        autoFocus
      />
      <AlbumSearchResults search={search} renderRow={renderRow} />
    </>
  );
};

export default AlbumPicker;
