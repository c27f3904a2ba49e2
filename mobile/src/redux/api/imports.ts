import type { Album } from '@fullspin/contract/albums';
import type {
  HistoryImport,
  ImportOptions,
  MoveEntriesInput,
  ReportedRow,
  ReportedRowsQuery,
} from '@fullspin/contract/imports';
import type { Page } from '@fullspin/contract/pages';

import { createUploadRequest } from '../../api/uploadRequest';
import type { PickedFile } from '../../device/types';
import { ALL_TAGS, baseApi } from './baseApi';
import { type Cursor, definePagedQuery } from './definePagedQuery';

/** The server rereads every row when an option changes. */
const PREVIEW_TIMEOUT_MS = 60_000;

interface OptionsInput {
  importId: string;
  options: ImportOptions;
}

export const importsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getLatestImport: build.query<HistoryImport | null, void>({
      query: () => ({ url: '/imports/latest' }),
      providesTags: ['Imports'],
    }),
    getReportedRows: build.infiniteQuery<
      Page<ReportedRow>,
      { importId: string; filter: ReportedRowsQuery['filter'] },
      Cursor
    >({
      ...definePagedQuery(({ importId, filter }) => ({
        url: `/imports/${importId}/rows`,
        params: { filter },
      })),
    }),
    getUnmatchedAlbums: build.infiniteQuery<Page<Album>, string, Cursor>({
      ...definePagedQuery(importId => ({
        url: `/imports/${importId}/unmatched-albums`,
      })),
      providesTags: ['Imports'],
    }),
    uploadHistoryFile: build.mutation<HistoryImport, PickedFile>({
      query: file => createUploadRequest('/imports', file),
    }),
    updateImportOptions: build.mutation<HistoryImport, OptionsInput>({
      query: ({ importId, options }) => ({
        method: 'PATCH',
        url: `/imports/${importId}`,
        data: options,
        timeout: PREVIEW_TIMEOUT_MS,
      }),
    }),
    confirmImport: build.mutation<HistoryImport, OptionsInput>({
      query: ({ importId, options }) => ({
        method: 'POST',
        url: `/imports/${importId}/confirm`,
        data: options,
      }),
    }),
    discardImportPreview: build.mutation<void, string>({
      query: importId => ({ method: 'DELETE', url: `/imports/${importId}` }),
      invalidatesTags: ['Imports'],
    }),
    moveEntries: build.mutation<void, MoveEntriesInput>({
      query: data => ({ method: 'POST', url: '/imports/moves', data }),
      invalidatesTags: ALL_TAGS,
    }),
  }),
});

export const {
  useConfirmImportMutation,
  useDiscardImportPreviewMutation,
  useMoveEntriesMutation,
  useUpdateImportOptionsMutation,
  useUploadHistoryFileMutation,
} = importsApi;
