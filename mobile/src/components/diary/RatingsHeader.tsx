import type { RatingGroup } from '@fullspin/contract/ratedAlbums';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { joinDetails } from '../../utils/albums';
import { sumBy } from '../../utils/sumBy';
import AppText from '../AppText';
import IconButton from '../IconButton';

const LAYOUT_ICON_SIZE = 20;

interface Props {
  /** The groups that match the filter. */
  groups: RatingGroup[] | undefined;
  isGrid: boolean;
  onToggleGrid: () => void;
}

const RatingsHeader = ({
  groups = [],
  isGrid,
  onToggleGrid,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { formatAverage } = useFormatters();
  const albumCount = sumBy(groups, group => group.albumCount);
  const starSum = sumBy(groups, group => group.albumCount * group.stars);

  return (
    <View style={styles.row}>
      {albumCount > 0 && (
        <AppText variant="secondary" color="secondary" style={styles.totals}>
          {joinDetails([
            t('diary.albumCount', { count: albumCount }),
            t('diary.average', { average: formatAverage(starSum, albumCount) }),
          ])}
        </AppText>
      )}
      <IconButton
        icon={isGrid ? List : LayoutGrid}
        label={t(isGrid ? 'diary.ratings.showList' : 'diary.ratings.showGrid')}
        size={LAYOUT_ICON_SIZE}
        onPress={onToggleGrid}
      />
    </View>
  );
};

export default RatingsHeader;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  totals: { flex: 1 },
});
