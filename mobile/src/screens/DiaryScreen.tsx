import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { type ReactElement, useCallback, useEffect, useState } from 'react';

import DiaryTabs, { type DiaryTab } from '../components/diary/DiaryTabs';
import GuestPrompt from '../components/GuestPrompt';
import LogPickerButton from '../components/log/LogPickerButton';
import Screen from '../components/Screen';
import SearchToggleButton from '../components/SearchToggleButton';
import { useAppSelector } from '../hooks/useAppStore';
import { useTranslation } from '../hooks/useTranslation';
import { selectIsMember } from '../redux/session';
import type { TabParamList } from '../types/navigation';

const DiaryScreen = ({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Diary'>): ReactElement => {
  const { t } = useTranslation();
  const isMember = useAppSelector(selectIsMember);
  const [tab, setTab] = useState<DiaryTab>('listens');
  const [isSearching, setIsSearching] = useState(false);

  const toggleSearch = useCallback(() => {
    setTab('listens');
    setIsSearching(wasSearching => !wasSearching);
  }, []);
  const changeTab = (nextTab: DiaryTab): void => {
    setTab(nextTab);
    setIsSearching(false);
  };

  const showsRatings = route.params?.showsRatings;
  useEffect(() => {
    if (showsRatings) {
      changeTab('ratings');
      navigation.setParams({ showsRatings: undefined });
    }
  }, [navigation, showsRatings]);

  return (
    <Screen
      title={t('tabs.Diary')}
      left={<LogPickerButton />}
      right={
        isMember && (
          <SearchToggleButton
            isOpen={isSearching}
            openLabel={t('diary.openSearch')}
            onToggle={toggleSearch}
          />
        )
      }
    >
      {isMember ? (
        <DiaryTabs
          tab={tab}
          onChangeTab={changeTab}
          isSearching={isSearching}
        />
      ) : (
        <GuestPrompt
          icon={NotebookText}
          title={t('diary.guestTitle')}
          message={t('diary.guestMessage')}
        />
      )}
    </Screen>
  );
};

export default DiaryScreen;
