import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslation } from '../../hooks/useTranslation';
import Button from '../Button';

const FindPeopleButton = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('feed.findPeople')}
      variant="secondary"
      onPress={() =>
        navigation.navigate(
          'Tabs',
          { screen: 'Search', params: { searchType: 'user' } },
          { pop: true },
        )
      }
    />
  );
};

export default FindPeopleButton;
