import {
  DATE_ORDERS,
  type ImportFile,
  type ImportOptionChanges,
  type ImportOptions,
  SCORE_SCALES,
} from '@fullspin/contract/imports';
import type { ReactElement } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import SwitchRow from '../SwitchRow';
import ChoiceQuestion from './ChoiceQuestion';
import ImportCard from './ImportCard';

const SWITCH_NAMES = [
  'countsRatingDatesAsListens',
  'savesBareRowsForLater',
] as const;

interface Props {
  file: ImportFile;
  options: ImportOptions;
  onChange: (changes: ImportOptionChanges) => void;
}

const PreviewQuestions = ({
  file: { questions, ambiguousDate },
  options,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <ImportCard title={t('historyImport.questions.title')}>
      {questions.includes('scale') && (
        <ChoiceQuestion
          label={t('historyImport.questions.scale')}
          options={SCORE_SCALES.map(scale => ({
            value: scale,
            label: t('historyImport.questions.outOf', { scale }),
          }))}
          value={options.scale}
          onChange={scale => onChange({ scale })}
        />
      )}
      {questions.includes('dateOrder') && ambiguousDate && (
        <ChoiceQuestion
          label={t('historyImport.questions.dateOrder', {
            date: ambiguousDate.text,
          })}
          options={DATE_ORDERS.map(order => ({
            value: order,
            label: formatDate(ambiguousDate.readings[order]),
          }))}
          value={options.dateOrder}
          onChange={dateOrder => onChange({ dateOrder })}
        />
      )}
      {SWITCH_NAMES.filter(name => questions.includes(name)).map(name => (
        <SwitchRow
          key={name}
          label={t(`historyImport.questions.${name}`)}
          description={t(`historyImport.questions.${name}Hint`)}
          value={options[name]}
          onChange={value => onChange({ [name]: value })}
        />
      ))}
    </ImportCard>
  );
};

export default PreviewQuestions;
