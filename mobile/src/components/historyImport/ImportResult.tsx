import type { Album } from '@fullspin/contract/albums';
import type {
  HistoryImport,
  ImportResult as Result,
  ReportedRow,
} from '@fullspin/contract/imports';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { usePagedResource } from '../../hooks/usePagedResource';
import { useTranslation } from '../../hooks/useTranslation';
import { importsApi } from '../../redux/api/imports';
import AppText from '../AppText';
import PagedList from '../PagedList';
import TabStrip from '../TabStrip';
import ReportedRowItem from './ReportedRowItem';
import ResultSummary from './ResultSummary';
import UnmatchedAlbumRow from './UnmatchedAlbumRow';

const TABS = [
  { value: 'unmatched', countName: 'unmatchedAlbumCount' },
  { value: 'refused', countName: 'refusedRowCount' },
  { value: 'notices', countName: 'noticeRowCount' },
] as const;

interface Props {
  historyImport: HistoryImport;
  result: Result;
}

const ImportResult = ({ historyImport, result }: Props): ReactElement => {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const [selectedTab, setSelectedTab] = useState<string>();
  const tabs = TABS.filter(({ countName }) => result[countName] > 0).map(
    ({ value, countName }) => ({
      value,
      label: t(`historyImport.tabs.${value}`, { total: result[countName] }),
    }),
  );
  // Matching the last unmatched album removes the selected tab.
  const tab = (tabs.find(({ value }) => value === selectedTab) ?? tabs[0])
    ?.value;

  const importId = historyImport.id;
  const albums = usePagedResource(
    importsApi.endpoints.getUnmatchedAlbums,
    tab === 'unmatched' ? importId : skipToken,
  );
  const rows = usePagedResource(
    importsApi.endpoints.getReportedRows,
    tab && tab !== 'unmatched' ? { importId, filter: tab } : skipToken,
  );
  const resource = tab === 'unmatched' ? albums : rows;

  const summary = (
    <ResultSummary historyImport={historyImport} result={result} />
  );
  if (!tab) {
    return (
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        {summary}
      </ScrollView>
    );
  }
  return (
    <PagedList<Album | ReportedRow>
      resource={resource}
      items={resource.data}
      keyExtractor={item => ('id' in item ? item.id : `row-${item.rowIndex}`)}
      renderItem={({ item }) =>
        'id' in item ? (
          <UnmatchedAlbumRow album={item} />
        ) : (
          <ReportedRowItem row={item} style={styles.row} />
        )
      }
      emptyState={null}
      ListHeaderComponent={
        <>
          {summary}
          <TabStrip tabs={tabs} value={tab} onChange={setSelectedTab} />
          <AppText variant="label" color="secondary" style={styles.row}>
            {t(`historyImport.tabHints.${tab}`)}
          </AppText>
        </>
      }
    />
  );
};

export default ImportResult;

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.row },
});
