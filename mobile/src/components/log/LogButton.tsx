import type { Album } from '@fullspin/contract/albums';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLogSheet } from '../../hooks/useLogSheet';
import Button from '../Button';

interface Props {
  album: Album;
}

/** The Log button at the end of an album row. */
const LogButton = ({ album }: Props): ReactElement => {
  const { t } = useTranslation();
  const { logAlbum } = useLogSheet();
  return (
    <Button
      label={t('log.log')}
      accessibilityLabel={t('log.logTitle', { title: album.title })}
      variant="secondary"
      size="small"
      onPress={() => logAlbum(album)}
    />
  );
};

export default LogButton;
