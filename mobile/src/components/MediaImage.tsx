import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDevice } from '../hooks/useDevice';

interface Props {
  /** Relative to the API's base URL. */
  path: string;
}

/** A decorative image from the API that fills its parent. */
const MediaImage = ({ path }: Props): ReactElement => {
  const { apiUrl } = useDevice();
  return (
    <Image
      source={{ uri: apiUrl + path }}
      recyclingKey={path}
      cachePolicy="memory-disk"
      alt=""
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
};

export default MediaImage;
