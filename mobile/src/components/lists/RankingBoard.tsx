import type { Album } from '@fullspin/contract/albums';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import type { SortableGridRenderItem } from 'react-native-sortables';

import { SPACING } from '../../constants/theme';
import { useBookmarkOption } from '../../hooks/useBookmarkOption';
import { useDialog } from '../../hooks/useDialog';
import { useTranslation } from '../../hooks/useTranslation';
import { insertAlbum, removeAlbum } from '../../utils/listEdits';
import AppText from '../AppText';
import Button from '../Button';
import EmptyState from '../EmptyState';
import AlbumSortGrid from './AlbumSortGrid';
import RankingEditorRow from './RankingEditorRow';

interface Props {
  albums: Album[];
  header: ReactNode;
  onChange: (albums: Album[]) => void;
  onAddPress: () => void;
}

/** A ranking's albums. One moves by dragging, or through the menu that a tap opens. */
const RankingBoard = ({
  albums,
  header,
  onChange,
  onAddPress,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { showMenu } = useDialog();
  const getBookmarkOption = useBookmarkOption();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  const openMenu = useCallback(
    async (album: Album, index: number): Promise<void> => {
      const lastIndex = albums.length - 1;
      const moves = [
        { value: 0, label: t('lists.moveToTop'), icon: ArrowUpToLine },
        { value: index - 1, label: t('lists.moveUp'), icon: ArrowUp },
        { value: index + 1, label: t('lists.moveDown'), icon: ArrowDown },
        {
          value: lastIndex,
          label: t('lists.moveToBottom'),
          icon: ArrowDownToLine,
        },
      ].filter(
        ({ value }) => value !== index && value >= 0 && value <= lastIndex,
      );
      const runAction = await showMenu<() => void>(album.title, [
        ...moves.map(move => ({
          ...move,
          value: () => onChange(insertAlbum(albums, album, move.value)),
        })),
        getBookmarkOption(album),
        {
          value: () => onChange(removeAlbum(albums, album)),
          label: t('common.remove'),
          icon: Trash,
          isDestructive: true,
        },
      ]);
      runAction?.();
    },
    [albums, getBookmarkOption, onChange, showMenu, t],
  );

  // Memoized, so that typing the name does not render every row again.
  const renderRow = useCallback<SortableGridRenderItem<Album>>(
    ({ item, index }) => (
      <RankingEditorRow album={item} index={index} onPress={openMenu} />
    ),
    [openMenu],
  );

  return (
    <Animated.ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    >
      <View style={styles.header}>
        {header}
        {albums.length > 0 && (
          <AppText variant="label" color="secondary">
            {t('lists.reorderHint')}
          </AppText>
        )}
      </View>
      {albums.length > 0 ? (
        <AlbumSortGrid
          data={albums}
          renderItem={renderRow}
          scrollableRef={scrollRef}
          overDrag="vertical"
          activeItemScale={1.03}
          enableActiveItemSnap={false}
          onDrop={(album, index) => onChange(insertAlbum(albums, album, index))}
        />
      ) : (
        <EmptyState
          icon={ListOrdered}
          title={t('lists.noAlbums')}
          message={t('lists.noAlbumsHint')}
        >
          <Button
            label={t('lists.tabs.search')}
            variant="secondary"
            onPress={onAddPress}
          />
        </EmptyState>
      )}
    </Animated.ScrollView>
  );
};

export default RankingBoard;

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, padding: SPACING.lg, paddingBottom: SPACING.sm },
});
