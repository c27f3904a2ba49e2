import type { ReactElement } from 'react';

import AlbumRow from '../components/AlbumRow';
import Screen from '../components/Screen';
import AlbumPicker from '../components/search/AlbumPicker';
import { useTranslation } from '../hooks/useTranslation';

const ListenLaterPickerScreen = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <Screen title={t('listenLater.addAlbums')}>
      <AlbumPicker
        searchLabel={t('listenLater.searchCatalogue')}
        renderRow={album => <AlbumRow album={album} />}
      />
    </Screen>
  );
};

export default ListenLaterPickerScreen;
