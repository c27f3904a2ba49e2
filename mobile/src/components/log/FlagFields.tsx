import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import type { Draft } from '../../redux/drafts';
import SwitchRow from '../SwitchRow';

interface Props {
  /** Undefined for a review that is edited without a log. */
  isRelisten: boolean | undefined;
  hasSpoilers: boolean;
  onChange: (changes: Draft) => void;
}

const FlagFields = ({
  isRelisten,
  hasSpoilers,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <>
      {isRelisten !== undefined && (
        <View style={styles.relisten}>
          <SwitchRow
            label={t('log.relisten')}
            value={isRelisten}
            onChange={value => onChange({ isRelisten: value })}
          />
        </View>
      )}
      <SwitchRow
        label={t('log.spoilerFree')}
        value={!hasSpoilers}
        onChange={isSpoilerFree => onChange({ hasSpoilers: !isSpoilerFree })}
      />
    </>
  );
};

export default memo(FlagFields);

const styles = StyleSheet.create({
  relisten: { borderBottomWidth: 1, borderBottomColor: COLORS.control },
});
