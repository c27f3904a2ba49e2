import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';

import TierListForm from '../components/lists/TierListForm';
import { useList } from '../components/lists/useList';
import ResourceFallback from '../components/ResourceFallback';
import Screen from '../components/Screen';
import { useResource } from '../hooks/useResource';
import { useTranslation } from '../hooks/useTranslation';
import { artistsApi } from '../redux/api/artists';
import type { StackScreenProps } from '../types/navigation';

const TierListEditorScreen = ({
  route,
}: StackScreenProps<'TierListEditor'>): ReactElement => {
  const { artistId, tierListId } = route.params;
  const { t } = useTranslation();
  const tierList = useList('tierlist', tierListId);
  const artist = useResource(
    artistsApi.endpoints.getArtist,
    tierListId ? skipToken : artistId,
  );
  const artistName = tierList.data?.artistName ?? artist.data?.name;

  return artistName === undefined ? (
    <Screen title={t(tierListId ? 'lists.editTierList' : 'lists.newTierList')}>
      <ResourceFallback resource={tierListId ? tierList : artist} />
    </Screen>
  ) : (
    <TierListForm
      key={tierListId ?? artistId}
      artistId={artistId}
      artistName={artistName}
      list={tierList.data}
    />
  );
};

export default TierListEditorScreen;
