import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslation } from '../../hooks/useTranslation';
import type { TierListStorySubject } from '../../types/story';
import { getTierAlbums } from '../../utils/listEdits';
import IconButton from '../IconButton';

interface Props {
  list: Omit<TierListStorySubject, 'type'>;
}

const TierListStoryButton = ({ list }: Props): ReactElement => {
  const { title, artistName, tiers } = list;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={Share}
      label={t('story.open')}
      isDisabled={getTierAlbums(tiers).length === 0}
      onPress={() =>
        navigation.navigate('Story', {
          subject: { type: 'tierList', title, artistName, tiers },
        })
      }
    />
  );
};

export default TierListStoryButton;
