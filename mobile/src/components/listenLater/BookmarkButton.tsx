import type { Album } from '@fullspin/contract/albums';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { memo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { useToggleBookmark } from '../../hooks/useToggleBookmark';
import { useTranslation } from '../../hooks/useTranslation';
import { selectIsBookmarked } from '../../redux/listenLater';
import Button from '../Button';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import BookmarkBadge from './BookmarkBadge';

interface Props {
  album: Album;
  /** `icon` is for a row, `badge` lies on a cover, and `button` has a text label. */
  variant?: 'icon' | 'badge' | 'button';
  /** Applies to the `badge` and `button` variants. */
  style?: StyleProp<ViewStyle>;
}

const BookmarkButton = ({
  album,
  variant = 'icon',
  style,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const toggleBookmark = useToggleBookmark();
  const isBookmarked = useAppSelector(state =>
    selectIsBookmarked(state, album.id),
  );

  const label = t(
    isBookmarked ? 'listenLater.removeAlbum' : 'listenLater.saveAlbum',
    { title: album.title },
  );
  const handlePress = (): void => toggleBookmark(album);

  switch (variant) {
    case 'icon':
      return (
        <IconButton
          icon={Bookmark}
          label={label}
          isFilled={isBookmarked}
          onPress={handlePress}
        />
      );
    case 'badge':
      return (
        <Touchable aria-label={label} onPress={handlePress} style={style}>
          <BookmarkBadge isFilled={isBookmarked} />
        </Touchable>
      );
    case 'button':
      return (
        <Button
          icon={isBookmarked ? BookmarkCheck : Bookmark}
          label={t(isBookmarked ? 'listenLater.saved' : 'tabs.ListenLater')}
          accessibilityLabel={label}
          variant="secondary"
          onPress={handlePress}
          style={style}
        />
      );
  }
};

export default memo(BookmarkButton);
