import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';

import IconButton from './IconButton';

const ICON_SIZE = 20;

interface Props {
  label: string;
  onPress: () => void;
}

/** The three dots that open the menu of a row or a card. */
const RowMenuButton = (props: Props): ReactElement => (
  <IconButton
    icon={EllipsisVertical}
    color="secondary"
    size={ICON_SIZE}
    {...props}
  />
);

export default RowMenuButton;
