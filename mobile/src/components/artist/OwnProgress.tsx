import { type ReactElement, useDeferredValue } from 'react';

import { useAppSelector } from '../../hooks/useAppStore';
import type { ArtistStarsSelector } from '../../redux/artistStars';
import DiscographyProgress from './DiscographyProgress';

interface Props {
  albumCount: number;
  selectStars: ArtistStarsSelector;
}

/** How much of the discography the user has rated. It updates after the tapped star. */
const OwnProgress = ({ albumCount, selectStars }: Props): ReactElement => {
  const starsByAlbumId = useDeferredValue(useAppSelector(selectStars));
  return (
    <DiscographyProgress
      albumCount={albumCount}
      starsByAlbumId={starsByAlbumId}
    />
  );
};

export default OwnProgress;
