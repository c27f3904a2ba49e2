import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePagedResource } from '../../hooks/usePagedResource';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { catalogueApi } from '../../redux/api/catalogue';
import Avatar from '../Avatar';
import ListRow from '../ListRow';
import SearchResults from './SearchResults';

interface Props {
  text: string;
}

const ArtistsTab = ({ text }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { query, queryArg } = useSearchQuery(text);
  const artists = usePagedResource(
    catalogueApi.endpoints.searchArtists,
    queryArg,
  );

  return (
    <SearchResults
      query={query}
      resource={artists}
      errorTitle={t('search.catalogueUnreachable')}
      renderRow={({ id, name, topAlbum }) => (
        <ListRow
          leading={<Avatar user={{ id, displayName: name, avatarKey: null }} />}
          title={name}
          subtitle={topAlbum.title}
          onPress={() => navigation.navigate('Artist', { artistId: id })}
        />
      )}
    />
  );
};

export default ArtistsTab;
