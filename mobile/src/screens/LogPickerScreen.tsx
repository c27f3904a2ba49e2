import type { Album } from '@fullspin/contract/albums';
import { type ReactElement, useState } from 'react';

import AlbumRow from '../components/AlbumRow';
import SuggestedAlbums from '../components/log/SuggestedAlbums';
import Screen from '../components/Screen';
import AlbumSearchResults from '../components/search/AlbumSearchResults';
import SearchField from '../components/SearchField';
import Stars from '../components/Stars';
import { useAlbumSearch } from '../hooks/useAlbumSearch';
import { useLogSheet } from '../hooks/useLogSheet';
import { useTranslation } from '../hooks/useTranslation';
import type { StackScreenProps } from '../types/navigation';

const LogPickerScreen = ({
  navigation,
}: StackScreenProps<'LogPicker'>): ReactElement => {
  const { t } = useTranslation();
  const { openLogSheet } = useLogSheet();
  const [text, setText] = useState('');
  const search = useAlbumSearch(text);

  const renderRow = (
    album: Album & { viewerStars?: number | null },
  ): ReactElement => (
    <AlbumRow
      album={album}
      onPress={() =>
        openLogSheet({
          subject: { type: 'newLog', album },
          onSaved: navigation.goBack,
        })
      }
    >
      {typeof album.viewerStars === 'number' && (
        <Stars value={album.viewerStars} />
      )}
    </AlbumRow>
  );

  return (
    <Screen title={t('log.logAnAlbum')}>
      <SearchField
        label={t('log.searchAlbums')}
        value={text}
        onChangeText={setText}
      />
      {search.query === undefined ? (
        <SuggestedAlbums renderRow={renderRow} />
      ) : (
        <AlbumSearchResults search={search} renderRow={renderRow} />
      )}
    </Screen>
  );
};

export default LogPickerScreen;
