import type { ListenLaterItem } from '@fullspin/contract/listenLater';
import Plus from 'lucide-react-native/icons/plus';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLogSheet } from '../../hooks/useLogSheet';
import { useTranslation } from '../../hooks/useTranslation';
import Button from '../Button';
import Touchable from '../Touchable';
import AlbumSummary from './AlbumSummary';
import BookmarkButton from './BookmarkButton';
import ItemCaption from './ItemCaption';

interface Props {
  item: ListenLaterItem;
  canPickAnother: boolean;
  onPickAnother: () => void;
}

const PickedItem = ({
  item,
  canPickAnother,
  onPickAnother,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { logAlbum } = useLogSheet();
  const { album } = item;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(album.title);
  }, [album.title]);

  return (
    <View
      role="group"
      aria-label={t('listenLater.pickTitle')}
      style={styles.pick}
    >
      <View style={styles.album}>
        <Touchable
          onPress={() => navigation.navigate('Album', { albumId: album.id })}
          style={styles.fill}
        >
          <AlbumSummary album={album}>
            <ItemCaption item={item} />
          </AlbumSummary>
        </Touchable>
        <BookmarkButton album={album} />
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('listenLater.another')}
          icon={Shuffle}
          variant="secondary"
          isDisabled={!canPickAnother}
          onPress={onPickAnother}
          style={styles.fill}
        />
        <Button
          label={t('log.log')}
          icon={Plus}
          onPress={() => logAlbum(album)}
          style={styles.fill}
        />
      </View>
    </View>
  );
};

export default PickedItem;

const styles = StyleSheet.create({
  pick: { gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.xxs },
  album: { flexDirection: 'row', alignItems: 'center' },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1 },
});
