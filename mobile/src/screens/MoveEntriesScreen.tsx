import type { Album } from '@fullspin/contract/albums';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import AlbumRow from '../components/AlbumRow';
import AppText from '../components/AppText';
import Screen from '../components/Screen';
import SearchResults from '../components/search/SearchResults';
import SearchField from '../components/SearchField';
import { SPACING } from '../constants/theme';
import { useAlbumSearch } from '../hooks/useAlbumSearch';
import { useDialog } from '../hooks/useDialog';
import { useOutcomeToast } from '../hooks/useOutcomeToast';
import { useTranslation } from '../hooks/useTranslation';
import { useMoveEntriesMutation } from '../redux/api/imports';
import type { StackScreenProps } from '../types/navigation';

const MoveEntriesScreen = ({
  navigation,
  route,
}: StackScreenProps<'MoveEntries'>): ReactElement => {
  const { albumId, artistName, title } = route.params;
  const { t } = useTranslation();
  const { askConfirmation } = useDialog();
  const showOutcome = useOutcomeToast();
  const [moveEntries] = useMoveEntriesMutation();
  const [text, setText] = useState(artistName);
  const search = useAlbumSearch(text);

  const moveToAlbum = async (target: Album): Promise<void> => {
    const isConfirmed = await askConfirmation({
      title: t('historyImport.move.confirmTitle', { title: target.title }),
      message: t('historyImport.move.confirmMessage', { title }),
      confirmLabel: t('historyImport.move.confirm'),
    });
    if (!isConfirmed) {
      return;
    }
    const isMoved = await showOutcome(
      moveEntries({ sourceAlbumId: albumId, targetAlbumId: target.id }),
      t('historyImport.move.done', { title: target.title }),
    );
    if (isMoved && navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <Screen title={t('historyImport.move.title')}>
      <AppText color="secondary" numberOfLines={3} style={styles.prompt}>
        {t('historyImport.move.prompt', { title, artistName })}
      </AppText>
      <SearchField
        label={t('log.searchAlbums')}
        value={text}
        onChangeText={setText}
      />
      <SearchResults
        query={search.query}
        resource={{
          ...search,
          data: search.data?.filter(album => album.id !== albumId),
        }}
        renderRow={album => (
          <AlbumRow album={album} onPress={() => moveToAlbum(album)} />
        )}
        errorTitle={t('search.catalogueUnreachable')}
      />
    </Screen>
  );
};

export default MoveEntriesScreen;

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
