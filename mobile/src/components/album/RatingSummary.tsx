import type { AlbumDetails } from '@fullspin/contract/albumDetails';
import { type ReactElement, useDeferredValue, useMemo } from 'react';

import { useLocalWrites } from '../../hooks/useLocalWrites';
import { albumsApi } from '../../redux/api/albums';
import { getQueryKey } from '../../redux/api/baseApi';
import { projectAlbumDetails } from '../../redux/outbox/albumProjections';
import RatingTotals from './RatingTotals';

interface Props {
  album: AlbumDetails;
}

/** The album's average and histogram, including the user's unsynced rating. They update after the tapped star. */
const RatingSummary = ({ album }: Props): ReactElement => {
  const localWrites = useLocalWrites({
    queryKey: getQueryKey(albumsApi.endpoints.getAlbum.name, album.id),
  });
  const { ratingSum, ratingCount, histogram } = useDeferredValue(
    useMemo(
      () => projectAlbumDetails(album, localWrites),
      [album, localWrites],
    ),
  );
  return (
    <RatingTotals
      ratingSum={ratingSum}
      ratingCount={ratingCount}
      histogram={histogram}
    />
  );
};

export default RatingSummary;
