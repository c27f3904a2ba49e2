import type { Album } from '@fullspin/contract/albums';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Sortable, { type SortableGridProps } from 'react-native-sortables';

type Props = SortableGridProps<Album> & {
  /** `index` is the album's new position in this grid. */
  onDrop: (album: Album, index: number) => void;
};

const AlbumSortGrid = ({ onDrop, ...gridProps }: Props): ReactElement => {
  const isFocused = useIsFocused();
  return (
    <Sortable.Grid
      // On iOS, the gestures stop responding after their screen is re-attached.
      key={String(isFocused)}
      inactiveItemOpacity={1}
      itemEntering={null}
      itemExiting={null}
      onDragEnd={({ fromIndex, toIndex }) => {
        const album = gridProps.data[fromIndex];
        if (album) {
          onDrop(album, toIndex);
        }
      }}
      {...gridProps}
    />
  );
};

export default AlbumSortGrid;
