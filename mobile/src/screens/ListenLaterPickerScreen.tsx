import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import AlbumRow from '../components/AlbumRow';
import BookmarkButton from '../components/listenLater/BookmarkButton';
import Screen from '../components/Screen';
import AlbumSearchResults from '../components/search/AlbumSearchResults';
import SearchField from '../components/SearchField';
import { useAlbumSearch } from '../hooks/useAlbumSearch';

const ListenLaterPickerScreen = (): ReactElement => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useAlbumSearch(text);

  return (
    <Screen title={t('listenLater.addAlbums')}>
      <SearchField
        label={t('listenLater.searchCatalogue')}
        value={text}
        onChangeText={setText}
        autoFocus
      />
      <AlbumSearchResults
        search={search}
        renderRow={album => (
          <AlbumRow album={album} trailing={<BookmarkButton album={album} />} />
        )}
      />
    </Screen>
  );
};

export default ListenLaterPickerScreen;
