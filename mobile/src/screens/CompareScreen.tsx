import type { ReactElement } from 'react';

import AlbumRow from '../components/AlbumRow';
import AgreementCard from '../components/compare/AgreementCard';
import NamedStars from '../components/compare/NamedStars';
import PagedList from '../components/PagedList';
import Screen from '../components/Screen';
import { usePagedResource } from '../hooks/usePagedResource';
import { useTranslation } from '../hooks/useTranslation';
import { compareApi } from '../redux/api/compare';
import type { StackScreenProps } from '../types/navigation';

const CompareScreen = ({
  route,
}: StackScreenProps<'Compare'>): ReactElement => {
  const { t } = useTranslation();
  const resource = usePagedResource(
    compareApi.endpoints.getComparison,
    route.params.userId,
  );
  const comparison = resource.firstPage;

  return (
    <Screen title={t('compare.title')}>
      <PagedList
        resource={resource}
        items={resource.data}
        keyExtractor={({ album }) => album.id}
        ListHeaderComponent={
          comparison && <AgreementCard comparison={comparison} />
        }
        renderItem={({ item }) => (
          <AlbumRow album={item.album}>
            <NamedStars name={t('compare.you')} stars={item.viewerStars} />
            {comparison && (
              <NamedStars
                name={comparison.user.handle}
                stars={item.userStars}
              />
            )}
          </AlbumRow>
        )}
        // The card already says that there is not enough in common.
        emptyState={null}
      />
    </Screen>
  );
};

export default CompareScreen;
