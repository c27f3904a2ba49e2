import { NativeModules } from 'react-native';

import { filePicker } from '../../src/device/filePicker';

const { pick } = NativeModules.RNDocumentPicker;
const uri = 'content://documents/1';

test('a picked file is a multipart upload part', async () => {
  const part = { uri, name: 'history.csv', type: 'text/csv' };
  pick.mockResolvedValueOnce([{ ...part, size: 12 }]);

  expect(await filePicker.pickFile()).toEqual({
    status: 'picked',
    file: { name: 'history.csv', sizeBytes: 12, formDataPart: part },
  });
});

test('a file without metadata gets a name and a type', async () => {
  pick.mockResolvedValueOnce([{ uri, name: null, type: null, size: null }]);

  expect((await filePicker.pickFile()).file).toMatchObject({
    sizeBytes: null,
    formDataPart: { name: 'upload', type: 'application/octet-stream' },
  });
});

test('closing the picker is a cancellation', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickFile()).toEqual({ status: 'cancelled' });
});

test('any other picker error rejects', async () => {
  const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
  pick.mockRejectedValueOnce(error);

  await expect(filePicker.pickFile()).rejects.toBe(error);
});
