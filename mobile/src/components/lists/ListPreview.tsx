import {
  type ListSummary,
  SUMMARY_ALBUM_COUNT,
} from '@fullspin/contract/lists';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTileSize } from '../../hooks/useTileSize';
import AppText from '../AppText';
import Touchable from '../Touchable';
import CoverStrip from './CoverStrip';
import ListStatus from './ListStatus';
import TierLabel from './TierLabel';
import { useTierLayout } from './useTierLayout';

interface Props {
  list: ListSummary;
}

/** A full-width card, with its own padding, that opens the list. */
const ListPreview = ({ list }: Props): ReactElement => {
  const navigation = useAppNavigation();
  const rankingCoverSize = useTileSize(SUMMARY_ALBUM_COUNT);
  const { labelWidth, coverSize, columnCount } = useTierLayout(
    list.type === 'tierlist' ? list.tiers : [],
    SUMMARY_ALBUM_COUNT,
  );

  const openList = (): void =>
    list.type === 'tierlist'
      ? navigation.navigate('TierList', { tierListId: list.id })
      : navigation.navigate('Ranking', { rankingId: list.id });

  return (
    <Touchable onPress={openList} style={styles.card}>
      <View style={styles.heading}>
        <AppText isBold numberOfLines={2}>
          {list.title}
        </AppText>
        <ListStatus list={list} />
      </View>
      {list.type === 'tierlist' ? (
        list.tiers.map(({ index, label, albums, albumCount }) => (
          <View key={index} aria-hidden style={styles.line}>
            <TierLabel label={label} tierIndex={index} width={labelWidth} />
            <CoverStrip
              albums={albums.slice(0, columnCount)}
              albumCount={albumCount}
              coverSize={coverSize}
            />
          </View>
        ))
      ) : (
        <View style={styles.line}>
          <CoverStrip albums={list.albums} coverSize={rankingCoverSize} />
        </View>
      )}
    </Touchable>
  );
};

export default memo(ListPreview);

const styles = StyleSheet.create({
  card: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.row,
  },
  heading: { gap: SPACING.xxs, marginBottom: SPACING.xs },
  line: { flexDirection: 'row', gap: SPACING.xs },
});
