import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';

import { useDialog } from '../hooks/useDialog';
import Chip from './Chip';

interface Props<Value> {
  title: string;
  options: { value: Value; label: string }[];
  /** Null means that the filter is off, and the chip shows `title`. */
  value: Value;
  onChange: (value: Value) => void;
  /** With an icon the chip is a sort control, which is never highlighted. */
  icon?: LucideIcon;
}

/** A chip that opens a menu to choose a filter or a sort order. */
const MenuChip = <Value,>({
  title,
  options,
  value,
  onChange,
  icon,
}: Props<Value>): ReactElement => {
  const { showMenu } = useDialog();
  const selectedLabel =
    value === null
      ? undefined
      : options.find(option => option.value === value)?.label;

  const openMenu = async (): Promise<void> => {
    const chosenValue = await showMenu(
      title,
      options.map(option => ({
        ...option,
        isSelected: option.value === value,
      })),
    );
    if (chosenValue !== undefined) {
      onChange(chosenValue);
    }
  };

  return (
    <Chip
      label={selectedLabel ?? title}
      accessibilityLabel={selectedLabel ? `${title}: ${selectedLabel}` : title}
      icon={icon}
      trailingIcon={icon ? undefined : ChevronDown}
      isSelected={!icon && value !== null}
      onPress={openMenu}
    />
  );
};

export default MenuChip;
