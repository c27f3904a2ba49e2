import Disc3 from 'lucide-react-native/icons/disc-3';
import Layers from 'lucide-react-native/icons/layers';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import EmptyState from '../EmptyState';
import CreateButton from './CreateButton';
import type { ProfileTab } from './useProfileTab';

const TAB_ICONS = { logs: Disc3, tierlist: Layers, ranking: ListOrdered };

interface Props {
  tab: ProfileTab;
  isOwnProfile: boolean;
}

const EmptyProfileTab = ({ tab, isOwnProfile }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TAB_ICONS[tab]}
      title={t(`profile.${tab}Empty`)}
      message={isOwnProfile ? t(`profile.${tab}EmptyHint`) : undefined}
    >
      {isOwnProfile && <CreateButton tab={tab} />}
    </EmptyState>
  );
};

export default EmptyProfileTab;
