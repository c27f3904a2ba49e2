import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';

import { useCloseOnBack } from '../hooks/useCloseOnBack';
import { useTranslation } from '../hooks/useTranslation';
import IconButton from './IconButton';

interface Props {
  isOpen: boolean;
  /** The accessible name while the search is closed. */
  openLabel: string;
  onToggle: () => void;
}

/** The header button that opens and closes a screen's search. Android's Back closes it too. */
const SearchToggleButton = ({
  isOpen,
  openLabel,
  onToggle,
}: Props): ReactElement => {
  const { t } = useTranslation();
  useCloseOnBack(isOpen, onToggle);
  return (
    <IconButton
      icon={isOpen ? X : Search}
      label={isOpen ? t('common.closeSearch') : openLabel}
      onPress={onToggle}
    />
  );
};

export default memo(SearchToggleButton);
