import type { DiaryStats } from '@fullspin/contract/diaryStats';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import CoverTile from '../CoverTile';
import SectionTitle from '../SectionTitle';

interface Props {
  albums: DiaryStats['highestRated'];
}

const HighestRated = ({ albums }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('diary.stats.highestRated')} />
      <View style={styles.grid}>
        {albums.map(({ album, stars }) => (
          <CoverTile key={album.id} album={album} stars={stars} />
        ))}
      </View>
    </>
  );
};

export default HighestRated;

const styles = StyleSheet.create({
  // The extra point keeps a rounding error from wrapping the last tile of a row.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginRight: -1 },
});
