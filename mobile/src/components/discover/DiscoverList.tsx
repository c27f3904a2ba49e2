import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement, ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useTranslation } from '../../hooks/useTranslation';
import { selectIsMember } from '../../redux/session';
import Button from '../Button';
import EmptyState from '../EmptyState';
import GuestPrompt from '../GuestPrompt';
import PagedList from '../PagedList';
import SectionTitle from '../SectionTitle';
import RecommendationRow from './RecommendationRow';
import { useRecommendations } from './useRecommendations';

interface Props {
  /** Shown above the recommendations. */
  header?: ReactNode;
}

const DiscoverList = ({ header }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireMember = useRequireMember();
  const isMember = useAppSelector(selectIsMember);
  const { resource, items, dismissAlbum } = useRecommendations(isMember);

  if (!isMember) {
    return (
      <>
        {header}
        <GuestPrompt
          icon={Compass}
          title={t('discover.guestTitle')}
          message={t('discover.guestMessage')}
        />
      </>
    );
  }

  return (
    <PagedList
      resource={resource}
      items={items}
      keyExtractor={({ album }) => album.id}
      firstFrameItemCount={0}
      ListHeaderComponent={
        <>
          {header}
          <SectionTitle title={t('discover.title')} />
        </>
      }
      renderItem={({ item }) => (
        <RecommendationRow
          recommendation={item}
          onDismiss={() => requireMember(() => dismissAlbum(item.album.id))}
        />
      )}
      emptyState={
        <EmptyState
          icon={Compass}
          title={t('discover.emptyTitle')}
          message={t('discover.emptyMessage')}
        >
          <Button
            label={t('discover.changeGenres')}
            variant="secondary"
            onPress={() => navigation.navigate('FavouriteGenres')}
          />
        </EmptyState>
      }
    />
  );
};

export default DiscoverList;
