import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Sortable from 'react-native-sortables';

import { COLORS, SPACING } from '../../constants/theme';

interface Props {
  label: string;
  onHoverChange: (isHovered: boolean) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** An area that is highlighted while a dragged album is over it. */
const DropZone = ({
  label,
  onHoverChange,
  style,
  children,
}: Props): ReactElement => {
  const [isHovered, setIsHovered] = useState(false);
  const changeHover = (value: boolean): void => {
    setIsHovered(value);
    onHoverChange(value);
  };

  return (
    <Sortable.BaseZone
      role="group"
      aria-label={label}
      collapsable={false}
      // Covers half of the gap between two tiers.
      minActivationDistance={SPACING.xxs}
      onItemEnter={() => changeHover(true)}
      onItemLeave={() => changeHover(false)}
      onItemDrop={() => setIsHovered(false)}
      style={[styles.zone, style, isHovered && styles.hovered]}
    >
      {children}
    </Sortable.BaseZone>
  );
};

export default DropZone;

const styles = StyleSheet.create({
  zone: { backgroundColor: COLORS.well },
  hovered: { backgroundColor: COLORS.outline },
});
