import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import AppText from '../AppText';
import Chip from '../Chip';

interface Props<Value> {
  question: string;
  choices: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

const ChoiceQuestion = <Value extends string | number>({
  question,
  choices,
  value,
  onChange,
}: Props<Value>): ReactElement => (
  <View style={styles.question}>
    <AppText variant="row">{question}</AppText>
    <View role="radiogroup" aria-label={question} style={styles.choices}>
      {choices.map(choice => (
        <Chip
          key={choice.value}
          role="radio"
          label={choice.label}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  </View>
);

export default ChoiceQuestion;

const styles = StyleSheet.create({
  question: { gap: SPACING.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
