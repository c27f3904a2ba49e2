import type { Album } from '@fullspin/contract/albums';
import Scale from 'lucide-react-native/icons/scale';
import Share from 'lucide-react-native/icons/share';
import { memo, type ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStore } from '../../hooks/useAppStore';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useTranslation } from '../../hooks/useTranslation';
import {
  refreshAlbumHistory,
  selectAlbumHistory,
} from '../../redux/albumHistory';
import IconButton from '../IconButton';

interface Props {
  album: Album;
}

const AlbumHeaderButtons = ({ album }: Props): ReactElement => {
  const { t } = useTranslation();
  const { dispatch, getState } = useAppStore();
  const navigation = useAppNavigation();
  const requireMember = useRequireMember();

  const openStory = async (): Promise<void> => {
    if (!selectAlbumHistory(getState(), album.id).isComplete) {
      await dispatch(refreshAlbumHistory(album.id));
    }
    const { rating, logs } = selectAlbumHistory(getState(), album.id);
    const review = logs.find(log => log.review)?.review ?? null;
    navigation.navigate('Story', {
      subject: { type: 'album', album, stars: rating?.stars ?? null, review },
    });
  };

  return (
    <>
      <IconButton
        icon={Scale}
        label={t('album.compare')}
        onPress={() =>
          requireMember(
            () => navigation.navigate('ComparePicker', { albumId: album.id }),
            { allowSuspended: true },
          )
        }
      />
      <IconButton
        icon={Share}
        label={t('album.shareStory')}
        onPress={() => requireMember(openStory, { allowSuspended: true })}
      />
    </>
  );
};

export default memo(AlbumHeaderButtons);
