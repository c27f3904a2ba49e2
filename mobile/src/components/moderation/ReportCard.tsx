import type { OpenReport } from '@fullspin/contract/moderation';
import type { ReactElement } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { joinDetails } from '../../utils/albums';
import AppText from '../AppText';
import ReportActions from './ReportActions';
import TargetCard from './TargetCard';

interface Props {
  report: OpenReport;
}

const ReportCard = ({ report }: Props): ReactElement => {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();

  return (
    <TargetCard target={report}>
      <AppText variant="label" color="secondary">
        {joinDetails([
          t(`moderation.reasons.${report.reason}`),
          t('moderation.reportedBy', { handle: report.reporterHandle }),
          formatAge(report.createdAt),
        ])}
      </AppText>
      {report.note !== '' && (
        <AppText variant="secondary">{report.note}</AppText>
      )}
      {/* The key drops the request state when the list recycles this card. */}
      <ReportActions key={report.id} report={report} />
    </TargetCard>
  );
};

export default ReportCard;
