import type { Album } from '@fullspin/contract/albums';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLogSheet } from '../../hooks/useLogSheet';
import { useTranslation } from '../../hooks/useTranslation';
import { getDraftKey } from '../../redux/drafts';
import Button from '../Button';
import BookmarkButton from '../listenLater/BookmarkButton';

interface Props {
  album: Album;
}

const AlbumActions = ({ album }: Props): ReactElement => {
  const { t } = useTranslation();
  const { logAlbum } = useLogSheet();
  const hasDraft = useAppSelector(
    state => getDraftKey({ type: 'newLog', album }) in state.drafts,
  );

  return (
    <View style={styles.row}>
      <Button
        label={t(hasDraft ? 'album.continueDraft' : 'log.log')}
        icon={hasDraft ? Pencil : Plus}
        onPress={() => logAlbum(album)}
        style={styles.button}
      />
      <BookmarkButton album={album} variant="button" style={styles.bookmark} />
    </View>
  );
};

export default memo(AlbumActions);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
  bookmark: { flex: 1, minWidth: 160 },
});
