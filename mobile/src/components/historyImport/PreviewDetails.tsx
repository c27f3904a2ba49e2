import type { HistoryImport } from '@fullspin/contract/imports';
import type { ReactElement } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import AppText from '../AppText';
import ImportCard from './ImportCard';
import ReportedRowItem from './ReportedRowItem';
import SampleRowItem from './SampleRowItem';
import ScoreRanges from './ScoreRanges';

interface Props {
  historyImport: HistoryImport;
}

const PreviewDetails = ({
  historyImport: { preview, ignoredColumnNames },
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { refusedRowCount, sampleRefusedRows, sampleRows, scoreRanges } =
    preview;

  return (
    <>
      {scoreRanges.length > 0 && <ScoreRanges ranges={scoreRanges} />}
      {refusedRowCount > 0 && (
        <ImportCard
          title={t('historyImport.refusedTitle', { count: refusedRowCount })}
        >
          {sampleRefusedRows.map(row => (
            <ReportedRowItem key={row.rowIndex} row={row} />
          ))}
          {refusedRowCount > sampleRefusedRows.length && (
            <AppText variant="secondary" color="secondary">
              {t('historyImport.moreRefusedRows')}
            </AppText>
          )}
        </ImportCard>
      )}
      {sampleRows.length > 0 && (
        <ImportCard title={t('historyImport.samplesTitle')}>
          {sampleRows.map(row => (
            <SampleRowItem key={row.rowIndex} row={row} />
          ))}
        </ImportCard>
      )}
      {ignoredColumnNames.length > 0 && (
        <AppText variant="label" color="secondary">
          {t('historyImport.ignoredColumns', {
            names: ignoredColumnNames.join(', '),
          })}
        </AppText>
      )}
    </>
  );
};

export default PreviewDetails;
