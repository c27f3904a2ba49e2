import type { AlbumResult } from '@fullspin/contract/catalogue';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { AlbumSearch } from '../../hooks/useAlbumSearch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useTranslation } from '../../hooks/useTranslation';
import { selectConnectionStatus } from '../../redux/connection';
import Button from '../Button';
import OfflineAlbumResults from './OfflineAlbumResults';
import SearchResults from './SearchResults';
import { useOfflineMatches } from './useOfflineMatches';

interface Props {
  search: AlbumSearch;
  renderRow: (album: AlbumResult) => ReactElement;
}

const AlbumSearchResults = ({ search, renderRow }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireMember = useRequireMember();
  const { query } = search;
  const isOnline = useAppSelector(selectConnectionStatus) === 'online';
  const isUnanswered =
    search.data === undefined && (search.error !== undefined || !isOnline);
  const offlineMatches = useOfflineMatches(isUnanswered ? query : undefined);

  if (offlineMatches.length > 0) {
    return (
      <OfflineAlbumResults
        search={search}
        albums={offlineMatches}
        renderRow={renderRow}
      />
    );
  }

  return (
    <SearchResults
      query={query}
      resource={search}
      renderRow={renderRow}
      shortQueryHint={t('search.tooShortHint')}
      errorTitle={t('search.catalogueUnreachable')}

      footer={
        <Button
          label={t('search.addMissingAlbum')}
          icon={Plus}
          variant="secondary"
          onPress={() =>
            requireMember(() => navigation.navigate('AddAlbum', { query }))
          }
          style={styles.addButton}
        />
      }
    />
  );
};

export default AlbumSearchResults;

const styles = StyleSheet.create({
  addButton: { margin: SPACING.lg },
});
