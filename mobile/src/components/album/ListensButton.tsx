import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import AppText from '../AppText';
import WaitingLabel from '../log/WaitingLabel';
import Touchable from '../Touchable';

interface Props {
  albumId: string;
  listenCount: number;
  latestDate: string;
  isWaitingToSync: boolean;
}

/** Summarizes the user's listens of an album, and opens them. */
const ListensButton = ({
  albumId,
  listenCount,
  latestDate,
  isWaitingToSync,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  return (
    <Touchable
      onPress={() => navigation.navigate('AlbumListens', { albumId })}
      style={styles.button}
    >
      <View style={styles.summary}>
        <AppText variant="secondary" color="secondary">
          {t('album.listenSummary', {
            count: listenCount,
            date: formatDate(latestDate),
          })}
        </AppText>
        {isWaitingToSync && <WaitingLabel />}
      </View>
      <ChevronRight color={COLORS.secondary} size={20} />
    </Touchable>
  );
};

export default memo(ListensButton);

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: COLORS.control,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
