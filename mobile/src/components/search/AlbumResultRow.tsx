import type { AlbumResult } from '@fullspin/contract/catalogue';
import type { ReactElement } from 'react';

import AlbumRow from '../AlbumRow';
import BookmarkButton from '../listenLater/BookmarkButton';
import LogButton from '../log/LogButton';
import Stars from '../Stars';

interface Props {
  album: AlbumResult;
}

const AlbumResultRow = ({ album }: Props): ReactElement => (
  <AlbumRow
    album={album}
    trailing={
      <>
        <BookmarkButton album={album} variant="icon" />
        <LogButton album={album} />
      </>
    }
  >
    {album.viewerStars !== null && <Stars value={album.viewerStars} />}
  </AlbumRow>
);

export default AlbumResultRow;
