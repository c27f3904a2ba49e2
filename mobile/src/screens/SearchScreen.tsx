import {
  SEARCH_TYPES,
  searchQuerySchema,
  type SearchType,
} from '@fullspin/contract/catalogue';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import DiscoverList from '../components/discover/DiscoverList';
import Screen from '../components/Screen';
import AlbumsTab from '../components/search/AlbumsTab';
import ArtistsTab from '../components/search/ArtistsTab';
import RecentSearches from '../components/search/RecentSearches';
import UsersTab from '../components/search/UsersTab';
import SearchField from '../components/SearchField';
import TabStrip from '../components/TabStrip';
import { useAppDispatch } from '../hooks/useAppStore';
import { useTranslation } from '../hooks/useTranslation';
import { searchUsed } from '../redux/recentSearches';
import type { TabParamList } from '../types/navigation';

const TAB_COMPONENTS = { album: AlbumsTab, artist: ArtistsTab, user: UsersTab };

const SearchScreen = ({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Search'>): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const [searchType, setSearchType] = useState<SearchType>('album');
  const Results = TAB_COMPONENTS[searchType];

  const inputRef = useRef<TextInput>(null);
  const requestedType = route.params?.searchType;
  useEffect(() => {
    if (requestedType) {
      setText('');
      setSearchType(requestedType);
      inputRef.current?.focus();
      navigation.setParams({ searchType: undefined });
    }
  }, [navigation, requestedType]);

  // A search is remembered once it is submitted or its results are touched, not on each keystroke.
  const rememberSearch = (): void => {
    const query = searchQuerySchema.shape.q.safeParse(text).data;
    if (query) {
      dispatch(searchUsed(query));
    }
  };

  const observeResultsTouch = (): boolean => {
    rememberSearch();
    return false;
  };

  return (
    <Screen hasHeader={false}>
      <SearchField
        ref={inputRef}
        label={t('search.label')}
        value={text}
        onChangeText={setText}
        onSubmit={rememberSearch}
      />
      {text.trim() === '' ? (
        <DiscoverList header={<RecentSearches onSelect={setText} />} />
      ) : (
        <>
          <TabStrip
            tabs={SEARCH_TYPES.map(type => ({
              value: type,
              label: t(`search.${type}Tab`),
            }))}
            value={searchType}
            onChange={setSearchType}
          />
          <View
            onStartShouldSetResponderCapture={observeResultsTouch}
            style={styles.results}
          >
            <Results text={text} />
          </View>
        </>
      )}
    </Screen>
  );
};

export default SearchScreen;

const styles = StyleSheet.create({
  results: { flex: 1 },
});
