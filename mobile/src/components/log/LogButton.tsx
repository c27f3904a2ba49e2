import type { Album } from '@fullspin/contract/albums';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import { memo, type ReactElement } from 'react';

import { useIsCompact } from '../../hooks/useIsCompact';
import { useLogSheet } from '../../hooks/useLogSheet';
import { useTranslation } from '../../hooks/useTranslation';
import Button from '../Button';
import IconButton from '../IconButton';

interface Props {
  album: Album;
}

/** The Log button at the end of an album row. */
const LogButton = ({ album }: Props): ReactElement => {
  const { t } = useTranslation();
  const { logAlbum } = useLogSheet();
  const isCompact = useIsCompact();
  const accessibilityLabel = t('log.logTitle', { title: album.title });
  const openSheet = (): void => logAlbum(album);

  return isCompact ? (
    <IconButton
      icon={SquarePlus}
      label={accessibilityLabel}
      onPress={openSheet}
    />
  ) : (
    <Button
      label={t('log.log')}
      accessibilityLabel={accessibilityLabel}
      variant="secondary"
      size="small"
      onPress={openSheet}
    />
  );
};

export default memo(LogButton);
