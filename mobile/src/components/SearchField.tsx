import { LIMITS } from '@fullspin/contract/limits';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING, TYPOGRAPHY } from '../constants/theme';
import { useTranslation } from '../hooks/useTranslation';
import IconButton from './IconButton';

const ICON_SIZE = 18;

interface Props {
  ref?: Ref<TextInput>;
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

const SearchField = ({
  ref,
  label,
  value,
  onChangeText,
  onSubmit,
  autoFocus,
}: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Search color={COLORS.secondary} size={ICON_SIZE} />
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={COLORS.secondary}
        selectionColor={COLORS.accent}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        maxLength={LIMITS.searchMaxLength}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance="dark"
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          color="secondary"
          size={ICON_SIZE}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

export default SearchField;

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.xl,
    backgroundColor: COLORS.control,
  },
  input: {
    ...TYPOGRAPHY.row,
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 0,
    borderRadius: RADII.xl,
    color: COLORS.text,
  },
});
