import type { AlbumResult } from '@fullspin/contract/catalogue';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';

import { useAlbumSearch } from '../../hooks/useAlbumSearch';
import { useTranslation } from '../../hooks/useTranslation';
import EmptyState from '../EmptyState';
import SearchField from '../SearchField';
import AlbumSearchResults from './AlbumSearchResults';

interface Props {
  searchLabel: string;
  renderRow: (album: AlbumResult) => ReactElement;
}

/** A focused search field over the catalogue's matching albums. */
const AlbumPicker = ({ searchLabel, renderRow }: Props): ReactElement => {
  const { t } = useTranslation();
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
      {text === '' ? (
        <EmptyState
          icon={Search}
          title={t('search.pickerTitle')}
          message={t('search.pickerMessage')}
        />
      ) : (
        <AlbumSearchResults search={search} renderRow={renderRow} />
      )}
    </>
  );
};

export default AlbumPicker;
