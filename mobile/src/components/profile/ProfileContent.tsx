import type { UserProfile } from '@fullspin/contract/users';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTranslation } from '../../hooks/useTranslation';
import { selectUserId } from '../../redux/session';
import CoverTile, { GRID_COLUMN_COUNT } from '../CoverTile';
import EmptyState from '../EmptyState';
import ListPreview from '../lists/ListPreview';
import PagedList from '../PagedList';
import TabStrip from '../TabStrip';
import CreateButton from './CreateButton';
import EmptyProfileTab from './EmptyProfileTab';
import PinnedAlbums from './PinnedAlbums';
import ProfileActions from './ProfileActions';
import ProfileSummary from './ProfileSummary';
import {
  PROFILE_TABS,
  type ProfileItem,
  type ProfileTab,
  useProfileTab,
} from './useProfileTab';

const renderItem = ({ item }: { item: ProfileItem }): ReactElement =>
  'album' in item ? (
    <CoverTile album={item.album} stars={item.stars} />
  ) : (
    <ListPreview list={item} />
  );

const setColumnSpan = (layout: { span?: number }, item: ProfileItem): void => {
  layout.span = 'album' in item ? 1 : GRID_COLUMN_COUNT;
};

interface Props {
  user: UserProfile;
  refetchUser: () => Promise<unknown>;
}

const ProfileContent = ({ user, refetchUser }: Props): ReactElement => {
  const { t } = useTranslation();
  const isOwnProfile = useAppSelector(selectUserId) === user.id;
  const [tab, setTab] = useState<ProfileTab>('logs');
  const { resource, items } = useProfileTab(user, tab, isOwnProfile);
  const refetchAll = (): Promise<unknown> =>
    Promise.all([refetchUser(), resource.refetch()]);

  return (
    <PagedList
      resource={{ ...resource, refetch: refetchAll }}
      items={items}
      keyExtractor={item => item.id}
      firstFrameItemCount={0}
      numColumns={GRID_COLUMN_COUNT}
      overrideItemLayout={setColumnSpan}
      renderItem={renderItem}
      ListHeaderComponent={
        <>
          <ProfileSummary user={user} />
          <ProfileActions user={user} isOwnProfile={isOwnProfile} />
          <PinnedAlbums albums={user.pinnedAlbums} />
          {user.isContentVisible && (
            <TabStrip
              tabs={PROFILE_TABS.map(value => ({
                value,
                label: t(`profile.${value}Tab`),
              }))}
              value={tab}
              onChange={setTab}
            />
          )}
          {isOwnProfile && tab === 'ranking' && items.length > 0 && (
            <CreateButton tab={tab} style={styles.createButton} />
          )}
        </>
      }
      emptyState={
        user.isContentVisible ? (
          <EmptyProfileTab tab={tab} isOwnProfile={isOwnProfile} />
        ) : (
          <EmptyState
            icon={Lock}
            title={t('profile.privateTitle')}
            message={t('profile.privateMessage')}
          />
        )
      }
    />
  );
};

export default ProfileContent;

const styles = StyleSheet.create({
  createButton: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm },
});
