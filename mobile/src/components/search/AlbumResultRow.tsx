import type { AlbumResult } from '@fullspin/contract/catalogue';
import type { ReactElement } from 'react';

import AlbumRow from '../AlbumRow';
import LogButton from '../log/LogButton';
import Stars from '../Stars';

interface Props {
  album: AlbumResult;
}

const AlbumResultRow = ({ album }: Props): ReactElement => (
  <AlbumRow album={album} trailing={<LogButton album={album} />}>
    {album.viewerStars !== null && <Stars value={album.viewerStars} />}
  </AlbumRow>
);

export default AlbumResultRow;
