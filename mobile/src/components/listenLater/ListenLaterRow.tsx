import type { ListenLaterItem } from '@fullspin/contract/listenLater';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRemoveFromListenLater } from '../../hooks/useRemoveFromListenLater';
import { useRequireMember } from '../../hooks/useRequireMember';
import AlbumRow from '../AlbumRow';
import LogButton from '../log/LogButton';
import ItemCaption from './ItemCaption';
import ItemMenuButton from './ItemMenuButton';
import SwipeToRemove from './SwipeToRemove';

interface Props {
  item: ListenLaterItem;
}

const ListenLaterRow = ({ item }: Props): ReactElement => {
  const navigation = useAppNavigation();
  const requireMember = useRequireMember();
  const removeFromListenLater = useRemoveFromListenLater();
  const { album } = item;

  const openAlbum = (): void =>
    navigation.navigate('Album', { albumId: album.id });
  const removeItem = (): void =>
    requireMember(() => removeFromListenLater(item));

  return (
    <SwipeToRemove onRemove={removeItem}>
      {isSwiping => (
        <AlbumRow
          album={album}
          hasBookmark={false}
          // Releasing a mouse after a swipe also fires the row's press.
          onPress={() => !isSwiping && openAlbum()}
          trailing={
            <View style={styles.actions}>
              <LogButton album={album} />
              <ItemMenuButton item={item} onRemove={removeItem} />
            </View>
          }
        >
          <ItemCaption item={item} />
        </AlbumRow>
      )}
    </SwipeToRemove>
  );
};

export default memo(ListenLaterRow);

const styles = StyleSheet.create({
  // The menu button's touch target supplies the row's edge padding.
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.lg,
  },
});
