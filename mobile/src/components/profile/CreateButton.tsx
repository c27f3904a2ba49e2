import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useTranslation } from '../../hooks/useTranslation';
import Button from '../Button';
import type { ProfileTab } from './useProfileTab';

interface Props {
  tab: ProfileTab;
  style?: StyleProp<ViewStyle>;
}

/** Leads to the screen where the user starts a new item for `tab`. */
const CreateButton = ({ tab, style }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireMember = useRequireMember();
  const actions: Record<ProfileTab, () => void> = {
    logs: () => navigation.navigate('LogPicker'),
    tierlist: () =>
      navigation.navigate(
        'Tabs',
        { screen: 'Search', params: { searchType: 'artist' } },
        { pop: true },
      ),
    ranking: () => navigation.navigate('RankingEditor', {}),
  };

  return (
    <Button
      label={t(`profile.${tab}Action`)}
      variant="secondary"
      size="small"
      onPress={() => requireMember(actions[tab])}
      style={style}
    />
  );
};

export default CreateButton;
