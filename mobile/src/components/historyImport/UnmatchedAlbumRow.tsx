import type { Album } from '@fullspin/contract/albums';
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useTranslation } from '../../hooks/useTranslation';
import AlbumRow from '../AlbumRow';
import Button from '../Button';

interface Props {
  album: Album;
}

const UnmatchedAlbumRow = ({ album }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireMember = useRequireMember();
  const { id: albumId, artistName, title } = album;

  return (
    <AlbumRow
      album={album}
      trailing={
        <Button
          label={t('historyImport.move.match')}
          accessibilityLabel={t('historyImport.move.matchAlbum', { title })}
          variant="secondary"
          size="small"
          onPress={() =>
            requireMember(() =>
              navigation.navigate('MoveEntries', {
                albumId,
                artistName,
                title,
              }),
            )
          }
        />
      }
    />
  );
};

export default UnmatchedAlbumRow;
