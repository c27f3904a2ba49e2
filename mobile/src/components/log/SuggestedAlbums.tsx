import type { Album } from '@fullspin/contract/albums';
import Disc3 from 'lucide-react-native/icons/disc-3';
import { type ReactElement, useMemo, useState } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useListenLater } from '../../hooks/useListenLater';
import { useTranslation } from '../../hooks/useTranslation';
import { selectKnownAlbums } from '../../redux/knownAlbums';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import SectionTitle from '../SectionTitle';

const RECENT_ALBUM_COUNT = 5;

type Row = { key: string } & ({ title: string } | { album: Album });

const buildSection = (title: string, albums: Album[]): Row[] =>
  albums.length === 0
    ? []
    : [
        { key: title, title },
        ...albums.map(album => ({ key: `${title}/${album.id}`, album })),
      ];

interface Props {
  renderRow: (album: Album) => ReactElement;
}

/** What the log picker offers before any typing: recent albums, then Listen Later. */
const SuggestedAlbums = ({ renderRow }: Props): ReactElement => {
  const { t } = useTranslation();
  const { getState } = useAppStore();
  const listenLater = useListenLater();
  // A snapshot, so that opening an album's sheet does not reorder the rows behind it.
  const [recentAlbums] = useState(() =>
    selectKnownAlbums(getState()).slice(0, RECENT_ALBUM_COUNT),
  );
  const rows = useMemo(
    () => [
      ...buildSection(t('log.recentAlbums'), recentAlbums),
      ...buildSection(
        t('tabs.ListenLater'),
        listenLater.items.map(({ album }) => album),
      ),
    ],
    [listenLater.items, recentAlbums, t],
  );

  return (
    <PagedList
      resource={listenLater}
      items={rows}
      keyExtractor={({ key }) => key}
      getItemType={row => ('album' in row ? 'album' : 'title')}
      renderItem={({ item }) =>
        'album' in item ? (
          renderRow(item.album)
        ) : (
          <SectionTitle title={item.title} />
        )
      }
      emptyState={
        <EmptyState
          icon={Disc3}
          title={t('log.pickerEmptyTitle')}
          message={t('log.pickerEmptyMessage')}
        />
      }
    />
  );
};

export default SuggestedAlbums;
