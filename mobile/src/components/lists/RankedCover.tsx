import type { Album } from '@fullspin/contract/albums';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '../../constants/theme';
import AppText from '../AppText';
import Cover from '../Cover';

interface Props {
  album: Album;
  index: number;
}

/** The start of a ranking's row: the album's position and cover. */
const RankedCover = ({ album, index }: Props): ReactElement => (
  <>
    <AppText variant="row" isBold isCentered style={styles.position}>
      {index + 1}
    </AppText>
    <Cover album={album} size={SIZES.rowCover} />
  </>
);

export default RankedCover;

const styles = StyleSheet.create({
  position: { minWidth: 30, fontVariant: ['tabular-nums'] },
});
