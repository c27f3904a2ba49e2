import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import GuestPrompt from '../components/GuestPrompt';
import IconButton from '../components/IconButton';
import ListenLaterList from '../components/listenLater/ListenLaterList';
import Screen from '../components/Screen';
import SearchField from '../components/SearchField';
import SearchToggleButton from '../components/SearchToggleButton';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useAppSelector } from '../hooks/useAppStore';
import { useRequireMember } from '../hooks/useRequireMember';
import { useTranslation } from '../hooks/useTranslation';
import { selectIsMember } from '../redux/session';
import { NO_FILTERS } from '../utils/listenLaterView';

const ListenLaterScreen = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireMember = useRequireMember();
  const isMember = useAppSelector(selectIsMember);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [filters, setFilters] = useState(NO_FILTERS);

  const setQuery = (query: string): void => setFilters({ ...filters, query });
  const toggleSearch = (): void => {
    setIsSearchOpen(!isSearchOpen);
    setQuery('');
  };

  if (!isMember) {
    return (
      <Screen title={t('tabs.ListenLater')} left={null}>
        <GuestPrompt
          icon={Bookmark}
          title={t('listenLater.emptyTitle')}
          message={t('listenLater.guestMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('tabs.ListenLater')}
      left={
        <IconButton
          icon={Plus}
          label={t('listenLater.addAlbums')}
          onPress={() =>
            requireMember(() => navigation.navigate('ListenLaterPicker'))
          }
        />
      }
      right={
        <SearchToggleButton
          isOpen={isSearchOpen}
          openLabel={t('listenLater.searchList')}
          onToggle={toggleSearch}
        />
      }
    >
      {isSearchOpen && (
        <SearchField
          label={t('listenLater.searchList')}
          value={filters.query}
          onChangeText={setQuery}
          autoFocus
        />
      )}
      <ListenLaterList filters={filters} onChangeFilters={setFilters} />
    </Screen>
  );
};

export default ListenLaterScreen;
