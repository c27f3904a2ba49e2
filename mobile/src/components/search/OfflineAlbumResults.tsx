import type { AlbumResult } from '@fullspin/contract/catalogue';
import { LIMITS } from '@fullspin/contract/limits';
import {
  buildSearchText,
  matchesSearchText,
} from '@fullspin/contract/searchText';
import { Fragment, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectKnownAlbums } from '../../redux/knownAlbums';
import SectionTitle from '../SectionTitle';

interface Props {
  query: string;
  renderRow: (album: AlbumResult) => ReactElement;
}

/** The albums stored on the device that match `query`. */
const OfflineAlbumResults = ({
  query,
  renderRow,
}: Props): ReactElement | null => {
  const { t } = useTranslation();
  const knownAlbums = useAppSelector(selectKnownAlbums);
  const searchIndex = useMemo(
    () =>
      knownAlbums.map(album => ({
        album,
        searchText: buildSearchText(album.title, album.artistName),
      })),
    [knownAlbums],
  );
  const matches = searchIndex
    .filter(({ searchText }) => matchesSearchText(searchText, query))
    .slice(0, LIMITS.pageDefaultSize);
  if (matches.length === 0) {
    return null;
  }

  return (
    <>
      <SectionTitle title={t('search.onThisPhone')} />
      {matches.map(({ album }) => (
        <Fragment key={album.id}>
          {renderRow({ ...album, viewerStars: null })}
        </Fragment>
      ))}
    </>
  );
};

export default OfflineAlbumResults;
