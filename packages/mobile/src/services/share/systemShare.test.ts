import { FileSystem } from 'react-native-file-access';
import NativeShare from 'react-native-share';

import { systemShare } from './systemShare';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-file-access', () => ({ Dirs: { CacheDir: '/cache' }, FileSystem: { writeFile: jest.fn() } }));

const TEXT = { title: 'Coin', message: 'A coin', url: 'fineweight://listing/1' };
const FILE = { fileName: 'holdings.csv', mimeType: 'text/csv', content: 'name\nSovereign' };

describe('systemShare', () => {
  beforeEach(() => {
    jest.resetAllMocks();
    NativeShare.open.mockResolvedValue({ success: true, message: 'com.example.mail' });
  });

  it('shares the message with its URL', async () => {
    expect(await systemShare.shareText(TEXT)).toBe(true);
    expect(NativeShare.open).toHaveBeenCalledWith(expect.objectContaining(TEXT));
  });

  it('resolves to false when the sheet is dismissed', async () => {
    NativeShare.open.mockResolvedValue({ success: false, dismissedAction: true, message: '' });
    expect(await systemShare.shareText(TEXT)).toBe(false);
  });

  it('rejects when the sheet cannot open', async () => {
    NativeShare.open.mockRejectedValue(new Error('not_available'));
    await expect(systemShare.shareText(TEXT)).rejects.toThrow('not_available');
  });

  it('shares a file from the cache directory', async () => {
    await systemShare.shareFile(FILE);
    expect(FileSystem.writeFile).toHaveBeenCalledWith('/cache/holdings.csv', FILE.content, 'utf8');
    expect(NativeShare.open).toHaveBeenCalledWith(
      expect.objectContaining({ url: 'file:///cache/holdings.csv', type: 'text/csv' }),
    );
  });

  it('opens no sheet when the file cannot be written', async () => {
    FileSystem.writeFile.mockRejectedValue(new Error('ENOSPC'));
    await expect(systemShare.shareFile(FILE)).rejects.toThrow('ENOSPC');
    expect(NativeShare.open).not.toHaveBeenCalled();
  });
});
