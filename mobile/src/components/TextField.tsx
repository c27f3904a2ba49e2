import { countCharacters } from '@fullspin/contract/text';
import type { ComponentType, ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING, TYPOGRAPHY } from '../constants/theme';
import { useTranslation } from '../hooks/useTranslation';
import AppText from './AppText';
import ErrorText from './ErrorText';

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | false;
  /** Shows a counter. Input is never truncated, so pasted text is not lost. */
  characterLimit?: number;
  /** Pass the device's `SheetTextInput` inside a bottom sheet. */
  inputComponent?: ComponentType<TextInputProps>;
}

const TextField = ({
  label,
  isLabelHidden,
  hint,
  error,
  characterLimit,
  inputComponent: Input = TextInput,
  style,
  ...inputProps
}: Props): ReactElement => {
  const { t } = useTranslation();
  const length = countCharacters(inputProps.value.trim());

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" color="secondary" aria-hidden>
          {label}
        </AppText>
      )}
      <Input
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={COLORS.secondary}
        selectionColor={COLORS.accent}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {Boolean(error || hint || characterLimit) && (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? (
              <ErrorText message={error} />
            ) : (
              <AppText variant="label" color="secondary">
                {hint}
              </AppText>
            )}
          </View>
          {characterLimit !== undefined && (
            <AppText
              variant="label"
              color={length > characterLimit ? 'danger' : 'secondary'}
            >
              {t('common.characterCount', { length, limit: characterLimit })}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
};

export default TextField;

const styles = StyleSheet.create({
  field: { gap: SPACING.xs + SPACING.xxs },
  input: {
    ...TYPOGRAPHY.row,
    minHeight: SIZES.largeControl,
    padding: SPACING.md,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: COLORS.control,
    backgroundColor: COLORS.control,
    color: COLORS.text,
  },
  multiline: {
    minHeight: 96,
    paddingTop: SPACING.md,
    textAlignVertical: 'top',
  },
  invalid: { borderColor: COLORS.danger },
  footer: { flexDirection: 'row', gap: SPACING.md },
  message: { flex: 1 },
});
