import type { ListenLaterItem } from '@fullspin/contract/listenLater';
import Shuffle from 'lucide-react-native/icons/shuffle';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import { appendRandomPick } from '../../utils/listenLaterView';
import AppText from '../AppText';
import Button from '../Button';
import IconButton from '../IconButton';
import PickedItem from './PickedItem';

interface Props {
  /** The filtered list, which picks are drawn from. */
  items: ListenLaterItem[];
  totalCount: number;
}

const PickCard = ({ items, totalCount }: Props): ReactElement => {
  const { t } = useTranslation();
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const pickedId = pickedIds[pickedIds.length - 1];
  const pickedItem = items.find(item => item.album.id === pickedId);
  const pickItem = (): void => setPickedIds(appendRandomPick(items, pickedIds));

  const countLabel =
    items.length === totalCount
      ? t('listenLater.waitingCount', { count: totalCount })
      : t('listenLater.matchCount', {
          count: totalCount,
          matchCount: items.length,
        });

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText isBold>{countLabel}</AppText>
          <AppText variant="secondary" color="secondary">
            {t(pickedItem ? 'listenLater.pickTitle' : 'listenLater.pickHint')}
          </AppText>
        </View>
        {pickedItem ? (
          <IconButton
            icon={X}
            label={t('common.close')}
            color="secondary"
            onPress={() => setPickedIds([])}
          />
        ) : (
          <Button
            label={t('listenLater.pickForMe')}
            icon={Shuffle}
            size="small"
            isDisabled={items.length === 0}
            onPress={pickItem}
            style={styles.pickButton}
          />
        )}
      </View>
      {pickedItem && (
        <PickedItem
          item={pickedItem}
          canPickAnother={items.length > 1}
          onPickAnother={pickItem}
        />
      )}
    </View>
  );
};

export default PickCard;

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.row,
    borderRadius: RADII.xl,
    backgroundColor: COLORS.well,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
  pickButton: { maxWidth: '60%' },
});
