import { runImportStep } from '../../src/services/imports/importSteps';
import { fetchAllItems } from './fetchAllItems';

/** `content` is bytes, text, or an array of lines. */
export const uploadHistory = (member, content, fileName = 'history.csv') => {
  const formData = new FormData();
  const part = Array.isArray(content) ? content.join('\n') : content;
  formData.append('file', new Blob([part]), fileName);
  return member.post('/imports', formData);
};

/** Uploads and confirms `content`, and returns the running import. */
export const startImport = async (member, content, options = {}) => {
  const { status, body } = await uploadHistory(member, content);
  if (status !== 200) {
    throw new Error(
      `POST /imports returned ${status}: ${JSON.stringify(body)}`,
    );
  }
  return (await member.post(`/imports/${body.id}/confirm`, options)).body;
};

/** Imports `content` without a worker, and returns the finished import. */
export const importHistory = async (api, member, content, options = {}) => {
  let historyImport = await startImport(member, content, options);
  while (historyImport.state === 'running') {
    await runImportStep(api.db, historyImport.id);
    historyImport = (await member.get(`/imports/${historyImport.id}`)).body;
  }
  return historyImport;
};

export const listLogs = member => fetchAllItems(member, '/diary?limit=100');

export const listRatings = member =>
  fetchAllItems(member, '/ratings?limit=100');

export const listReportedRows = (member, { id }, filter) =>
  fetchAllItems(member, `/imports/${id}/rows?filter=${filter}`);

/** Builds the lines of a spreadsheet with one dated, rated row for each of `rowCount` albums. */
export const buildSpreadsheet = rowCount => [
  'Artist,Album,Stars,Date',
  ...Array.from(
    { length: rowCount },
    (_, index) => `Serial Band,Number ${index},${(index % 5) + 1},2025-03-01`,
  ),
];
