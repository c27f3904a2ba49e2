import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Download from 'lucide-react-native/icons/download';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import Music from 'lucide-react-native/icons/music';
import Share from 'lucide-react-native/icons/share';
import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';

import DeferredContent from '../components/DeferredContent';
import OptionRow from '../components/OptionRow';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import PrivateAccountSwitch from '../components/settings/PrivateAccountSwitch';
import SettingsSection from '../components/settings/SettingsSection';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useAppSelector } from '../hooks/useAppStore';
import { useExportData } from '../hooks/useExportData';
import { useRequireMember } from '../hooks/useRequireMember';
import { useSignOut } from '../hooks/useSignOut';
import { useTranslation } from '../hooks/useTranslation';
import { selectProfile } from '../redux/session';

const SettingsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const requireMember = useRequireMember();
  const isModerator = useAppSelector(selectProfile)?.role === 'moderator';
  const { exportData, isExporting } = useExportData();
  const confirmSignOut = useSignOut();

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <SettingsSection
          title={t('settings.accountSection')}
          rows={[
            {
              icon: UserRound,
              label: t('settings.editProfile'),
              onPress: () => requireMember(() => navigate('EditProfile')),
            },
            {
              icon: Music,
              label: t('settings.genres'),
              onPress: () => requireMember(() => navigate('FavouriteGenres')),
            },
            {
              icon: KeyRound,
              label: t('settings.password'),
              onPress: () => requireMember(() => navigate('Password')),
            },
            {
              icon: Bell,
              label: t('settings.notifications'),
              onPress: () => navigate('NotificationSettings'),
            },
          ]}
        />
        <SettingsSection
          title={t('settings.privacySection')}
          rows={[
            {
              icon: UserRoundPlus,
              label: t('settings.followRequests'),
              onPress: () => navigate('FollowRequests'),
            },
            {
              icon: Ban,
              label: t('settings.blockedUsers'),
              onPress: () => navigate('BlockedUsers'),
            },
          ]}
        >
          <PrivateAccountSwitch />
        </SettingsSection>
        <DeferredContent>
          <SettingsSection
            title={t('settings.dataSection')}
            rows={[
              {
                icon: Download,
                label: t('settings.importHistory'),
                onPress: () => navigate('HistoryImport'),
              },
              {
                icon: Share,
                label: t('settings.exportData'),
                onPress: exportData,
                opensScreen: false,
                isBusy: isExporting,
              },
            ]}
          />
          <SettingsSection
            title={t('settings.appSection')}
            rows={[
              {
                icon: Languages,
                label: t('settings.language'),
                onPress: () => navigate('Language'),
              },
              {
                icon: HeartHandshake,
                label: t('settings.promise'),
                onPress: () => navigate('PrivacyPromise'),
              },
            ]}
          >
            {isModerator && (
              <OptionRow
                opensScreen
                icon={Shield}
                label={t('settings.moderation')}
                onPress={() => navigate('Moderation')}
              />
            )}
          </SettingsSection>
          <SettingsSection
            rows={[
              {
                icon: LogOut,
                label: t('settings.signOut'),
                onPress: confirmSignOut,
                opensScreen: false,
              },
              {
                icon: Trash,
                label: t('settings.deleteAccount'),
                onPress: () => navigate('DeleteAccount'),
                isDestructive: true,
              },
            ]}
          />
        </DeferredContent>
      </ScrollContent>
    </Screen>
  );
};

export default SettingsScreen;
