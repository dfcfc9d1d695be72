import type { DocumentPicker } from './documentPicker';

import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';

const TSV_TYPE = Platform.select({ ios: 'public.tab-separated-values-text', default: 'text/tab-separated-values' });

/** Android providers often label a CSV file as plain text or as Excel. */
const SPREADSHEET_TYPES = [types.csv, TSV_TYPE, types.plainText, types.xls].flat();

export const systemDocumentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    try {
      // The URI is a temporary copy on iOS and a content URI on Android. `readFile` opens both.
      const [{ uri, name, size }] = await pick({ mode: 'import', type: SPREADSHEET_TYPES });
      return { name: name ?? 'Spreadsheet', size, readText: () => FileSystem.readFile(uri, 'utf8') };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
