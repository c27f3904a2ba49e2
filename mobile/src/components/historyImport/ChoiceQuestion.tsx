import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import AppText from '../AppText';
import RadioChips, { type RadioChipsProps } from '../RadioChips';

const ChoiceQuestion = <Value extends string | number>(
  props: RadioChipsProps<Value>,
): ReactElement => (
  <View style={styles.question}>
    <AppText variant="row">{props.label}</AppText>
    <RadioChips {...props} />
  </View>
);

export default ChoiceQuestion;

const styles = StyleSheet.create({
  question: { gap: SPACING.xs },
});
