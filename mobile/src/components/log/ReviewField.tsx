import { LIMITS } from '@fullspin/contract/limits';
import { countCharacters } from '@fullspin/contract/text';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SIZES, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useDevice } from '../../hooks/useDevice';
import { useTranslation } from '../../hooks/useTranslation';
import type { Draft } from '../../redux/drafts';
import AppText from '../AppText';
import TextField from '../TextField';
import DraftStatus from './DraftStatus';

// The height is fixed, so that a long review scrolls inside the input and its caret stays above the keyboard.
const INPUT_HEIGHT_RATIO = 0.22;
const MAX_INPUT_HEIGHT = 190;

interface Props {
  value: string;
  error: string | undefined;
  hasDraft: boolean;
  onChange: (changes: Draft) => void;
  onDiscard: () => void;
  onFocusChange: (isFocused: boolean) => void;
}

const ReviewField = ({
  value,
  error,
  hasDraft,
  onChange,
  onDiscard,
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
        onChangeText={body => onChange({ body })}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        style={[TYPOGRAPHY.body, { height }]}
      />
      <View style={styles.footer}>
        {hasDraft && <DraftStatus onDiscard={onDiscard} />}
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

export default memo(ReviewField);

const styles = StyleSheet.create({
  footer: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.md,
  },
  count: { marginLeft: 'auto' },
});
