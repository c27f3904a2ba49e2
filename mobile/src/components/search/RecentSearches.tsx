import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useTranslation } from '../../hooks/useTranslation';
import {
  recentSearchesCleared,
  selectRecentSearches,
} from '../../redux/recentSearches';
import Button from '../Button';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import SectionTitle from '../SectionTitle';

interface Props {
  onSelect: (query: string) => void;
}

const RecentSearches = ({ onSelect }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const queries = useAppSelector(selectRecentSearches);
  if (queries.length === 0) {
    return null;
  }

  return (
    <>
      <SectionTitle
        title={t('search.recent')}
        right={
          <Button
            label={t('search.clearRecent')}
            accessibilityLabel={t('search.clearRecentLabel')}
            variant="link"
            size="small"
            onPress={() => dispatch(recentSearchesCleared())}
          />
        }
      />
      <ChipRow>
        {queries.map(query => (
          <Chip
            key={query}
            label={query}
            icon={Clock}
            onPress={() => onSelect(query)}
          />
        ))}
      </ChipRow>
    </>
  );
};

export default RecentSearches;
