import { pick } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';

import { systemDocumentPicker } from './systemDocumentPicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: { csv: 'public.comma-separated-values-text', plainText: 'public.plain-text', xls: 'com.microsoft.excel.xls' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
}));
jest.mock('react-native-file-access', () => ({ FileSystem: { readFile: jest.fn() } }));

const PICKED_FILE = { uri: 'content://documents/1', name: 'stack.csv', size: 120 };

describe('systemDocumentPicker', () => {
  it('reports the name and the size before reading the file', async () => {
    pick.mockResolvedValue([PICKED_FILE]);
    expect(await systemDocumentPicker.pickSpreadsheet()).toMatchObject({ name: 'stack.csv', size: 120 });
  });

  it('reads the picked URI as UTF-8', async () => {
    pick.mockResolvedValue([PICKED_FILE]);
    await (await systemDocumentPicker.pickSpreadsheet()).readText();
    expect(FileSystem.readFile).toHaveBeenCalledWith(PICKED_FILE.uri, 'utf8');
  });

  it('names a file whose provider gives no name', async () => {
    pick.mockResolvedValue([{ ...PICKED_FILE, name: null }]);
    expect(await systemDocumentPicker.pickSpreadsheet()).toMatchObject({ name: 'Spreadsheet' });
  });

  it('resolves to null when the user cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await systemDocumentPicker.pickSpreadsheet()).toBeNull();
  });

  it('rejects when the picker cannot open', async () => {
    pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
    await expect(systemDocumentPicker.pickSpreadsheet()).rejects.toEqual({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
  });
});
