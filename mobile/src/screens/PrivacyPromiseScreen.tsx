import { ACCOUNT_PURGE_DELAY_DAYS } from '@fullspin/contract/account';
import Database from 'lucide-react-native/icons/database';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import Gift from 'lucide-react-native/icons/gift';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import type { ReactElement } from 'react';

import PromiseSection from '../components/promise/PromiseSection';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import { useTranslation } from '../hooks/useTranslation';

const SECTIONS = [
  { name: 'free', icon: Gift },
  { name: 'noAds', icon: MegaphoneOff },
  { name: 'storage', icon: Database },
  { name: 'visibility', icon: Eye },
  { name: 'ownership', icon: Download },
] as const;

const PrivacyPromiseScreen = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen title={t('promise.title')}>
      <ScrollContent>
        {SECTIONS.map(({ name, icon }) => (
          <PromiseSection
            key={name}
            icon={icon}
            title={t(`promise.${name}.title`)}
            paragraphs={t(`promise.${name}.paragraphs`, {
              returnObjects: true,
              days: ACCOUNT_PURGE_DELAY_DAYS,
            })}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
};

export default PrivacyPromiseScreen;
