import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';

import { createPickResult } from './pickResult';
import type { FilePicker } from './types';

export const filePicker: FilePicker = {
  pickFile: async () => {
    try {
      // There is no type filter, because Android providers disagree on the MIME type of CSV.
      const [file] = await pick({ mode: 'import' });
      return createPickResult(file);
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return { status: 'cancelled' };
      }
      throw error;
    }
  },
};
