import { type ReactElement, useState } from 'react';

import HiddenContentList from '../components/moderation/HiddenContentList';
import ReportQueue from '../components/moderation/ReportQueue';
import SuspendedUserList from '../components/moderation/SuspendedUserList';
import Screen from '../components/Screen';
import TabStrip from '../components/TabStrip';
import { useTranslation } from '../hooks/useTranslation';

const TABS = ['reports', 'hidden', 'suspended'] as const;

const ModerationScreen = (): ReactElement => {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('reports');

  return (
    <Screen title={t('moderation.title')}>
      <TabStrip
        tabs={TABS.map(value => ({
          value,
          label: t(`moderation.tabs.${value}`),
        }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'reports' && <ReportQueue />}
      {tab === 'hidden' && <HiddenContentList />}
      {tab === 'suspended' && <SuspendedUserList />}
    </Screen>
  );
};

export default ModerationScreen;
