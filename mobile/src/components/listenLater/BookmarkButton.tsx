import type { Album } from '@fullspin/contract/albums';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { useToggleBookmark } from '../../hooks/useToggleBookmark';
import { selectListenLaterItem } from '../../redux/listenLater';
import Button from '../Button';
import IconButton from '../IconButton';

interface Props {
  album: Album;
  variant?: 'icon' | 'button';
  /** Applies to the `button` variant. */
  style?: StyleProp<ViewStyle>;
}

const BookmarkButton = ({
  album,
  variant = 'icon',
  style,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const toggleBookmark = useToggleBookmark();
  const savedItem = useAppSelector(state =>
    selectListenLaterItem(state, album.id),
  );

  const label = t(
    savedItem ? 'listenLater.removeAlbum' : 'listenLater.saveAlbum',
    { title: album.title },
  );
  return variant === 'icon' ? (
    <IconButton
      icon={Bookmark}
      label={label}
      isFilled={savedItem !== undefined}
      onPress={() => toggleBookmark(album)}
    />
  ) : (
    <Button
      icon={savedItem ? BookmarkCheck : Bookmark}
      label={t(savedItem ? 'listenLater.saved' : 'tabs.ListenLater')}
      accessibilityLabel={label}
      variant="secondary"
      onPress={() => toggleBookmark(album)}
      style={style}
    />
  );
};

export default memo(BookmarkButton);
