import type { AlbumResult } from '@fullspin/contract/catalogue';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { AlbumSearch } from '../../hooks/useAlbumSearch';
import { useTranslation } from '../../hooks/useTranslation';
import InlineRetry from '../InlineRetry';
import PagedList from '../PagedList';
import SectionTitle from '../SectionTitle';

interface Props {
  search: AlbumSearch;
  albums: AlbumResult[];
  renderRow: (album: AlbumResult) => ReactElement;
}

/** Stored albums under a one-line error, which leaves them room above the keyboard. */
const OfflineAlbumResults = ({
  search,
  albums,
  renderRow,
}: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <PagedList
      resource={{ ...search, data: albums }}
      items={albums}
      keyExtractor={album => album.id}
      renderItem={({ item }) => renderRow(item)}
      emptyState={null}
      ListHeaderComponent={
        <>
          <View style={styles.error}>
            <InlineRetry
              message={t('search.catalogueUnreachable')}
              isLoading={!search.error}
              onRetry={search.refetch}
            />
          </View>
          <SectionTitle title={t('search.onThisPhone')} />
        </>
      }
    />
  );
};

export default OfflineAlbumResults;

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
