import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { usePagedResource } from '../../hooks/usePagedResource';
import { useTranslation } from '../../hooks/useTranslation';
import { moderationApi } from '../../redux/api/moderation';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import ReportCard from './ReportCard';

const ReportQueue = (): ReactElement => {
  const { t } = useTranslation();
  const reports = usePagedResource(
    moderationApi.endpoints.getOpenReports,
    undefined,
  );

  return (
    <PagedList
      resource={reports}
      items={reports.data}
      keyExtractor={report => report.id}
      renderItem={({ item }) => <ReportCard report={item} />}
      emptyState={
        <EmptyState
          icon={ShieldCheck}
          title={t('moderation.noReportsTitle')}
          message={t('moderation.noReportsMessage')}
        />
      }
    />
  );
};

export default ReportQueue;
