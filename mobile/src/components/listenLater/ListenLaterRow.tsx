import type { ListenLaterItem } from '@fullspin/contract/listenLater';
import { memo, type ReactElement, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { COLORS, SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRemoveFromListenLater } from '../../hooks/useRemoveFromListenLater';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useTranslation } from '../../hooks/useTranslation';
import AlbumRow from '../AlbumRow';
import AppText from '../AppText';
import LogButton from '../log/LogButton';
import ItemCaption from './ItemCaption';
import ItemMenuButton from './ItemMenuButton';

/** A swipe that is released beyond this distance removes the item. */
const REMOVAL_DISTANCE = 88;

interface Props {
  item: ListenLaterItem;
}

const ListenLaterRow = ({ item }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireMember = useRequireMember();
  const removeFromListenLater = useRemoveFromListenLater();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);
  const { album } = item;

  const removeItem = useStableCallback(() =>
    requireMember(() => removeFromListenLater(item)),
  );

  // New handlers would make Swipeable rebuild its worklets each time the list recycles this row.
  const swipeHandlers = useMemo(
    () => ({
      onSwipeableOpenStartDrag: () => {
        isSwipingRef.current = true;
      },
      onSwipeableClose: () => {
        isSwipingRef.current = false;
      },
      onSwipeableWillOpen: () => {
        // The row is reused for another item, so it must not stay open.
        swipeableRef.current?.close();
        removeItem();
      },
    }),
    [removeItem],
  );

  // Releasing a mouse after a swipe also fires the row's press.
  const openAlbum = (): void => {
    if (!isSwipingRef.current) {
      navigation.navigate('Album', { albumId: album.id });
    }
  };

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={REMOVAL_DISTANCE}
      overshootRight={false}
      {...swipeHandlers}
      renderRightActions={() => (
        <View aria-hidden style={styles.removal}>
          <AppText variant="secondary" isBold>
            {t('common.remove')}
          </AppText>
        </View>
      )}
    >
      <AlbumRow
        album={album}
        hasBookmark={false}
        onPress={openAlbum}
        trailing={
          <View style={styles.actions}>
            <LogButton album={album} />
            <ItemMenuButton item={item} onRemove={removeItem} />
          </View>
        }
      >
        <ItemCaption item={item} />
      </AlbumRow>
    </Swipeable>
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
  removal: {
    minWidth: REMOVAL_DISTANCE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    backgroundColor: COLORS.dangerSurface,
  },
});
