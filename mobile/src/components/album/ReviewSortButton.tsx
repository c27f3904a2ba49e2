import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { useDialog } from '../../hooks/useDialog';
import { useTranslation } from '../../hooks/useTranslation';
import type { ReviewSort } from '../../redux/api/reviews';
import AppText from '../AppText';
import Touchable from '../Touchable';

const SORTS: ReviewSort[] = ['popular', 'recent'];

interface Props {
  value: ReviewSort;
  onChange: (sort: ReviewSort) => void;
}

const ReviewSortButton = ({ value, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const { showMenu } = useDialog();
  const title = t('album.sortReviews');
  const label = t(`album.sort.${value}`);

  const openMenu = async (): Promise<void> => {
    const options = SORTS.map(sort => ({
      value: sort,
      label: t(`album.sort.${sort}`),
      isSelected: sort === value,
    }));
    onChange((await showMenu(title, options)) ?? value);
  };

  return (
    <Touchable
      aria-label={`${title}: ${label}`}
      onPress={openMenu}
      style={styles.button}
    >
      <AppText variant="secondary" color="secondary">
        {label}
      </AppText>
      <ChevronDown color={COLORS.secondary} size={SIZES.smallIcon} />
    </Touchable>
  );
};

export default memo(ReviewSortButton);

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
