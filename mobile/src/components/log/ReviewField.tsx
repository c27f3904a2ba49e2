import { LIMITS } from '@fullspin/contract/limits';
import { countCharacters } from '@fullspin/contract/text';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SIZES, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useDevice } from '../../hooks/useDevice';
import AppText from '../AppText';
import TextField from '../TextField';

// The height is fixed, so that a long review scrolls inside the input and its caret stays above the keyboard.
const INPUT_HEIGHT_RATIO = 0.22;
const MAX_INPUT_HEIGHT = 190;

interface Props {
  value: string;
  error: string | undefined;
  /** Shown beside the character count. */
  status: ReactNode;
  onChange: (body: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

const ReviewField = ({
  value,
  error,
  status,
  onChange,
  onFocusChange,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { SheetTextInput } = useDevice();
  const height = Math.min(
    useSafeAreaFrame().height * INPUT_HEIGHT_RATIO,
    MAX_INPUT_HEIGHT,
  );
  return (
    <>
      <TextField
        inputComponent={SheetTextInput}
        label={t('log.review')}
        isLabelHidden
        placeholder={t('log.reviewPlaceholder')}
        multiline
        value={value}
        error={error}
        onChangeText={onChange}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        style={[TYPOGRAPHY.body, { height }]}
      />
      <View style={styles.footer}>
        {status}
        <AppText
          variant="label"
          color={error ? 'danger' : 'secondary'}
          style={styles.count}
        >
          {t('common.characterCount', {
            length: countCharacters(value.trim()),
            limit: LIMITS.reviewMaxLength,
          })}
        </AppText>
      </View>
    </>
  );
};

export default ReviewField;

const styles = StyleSheet.create({
  footer: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  count: { marginLeft: 'auto' },
});
