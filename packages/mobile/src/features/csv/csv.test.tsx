import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { AppError } from '@fineweight/core/common/appError';
import { MAX_FILE_BYTES } from '@fineweight/core/csv/sheet';
import { answerPrompt } from '../../../test/answerPrompt';
import { renderScreen } from '../../../test/renderScreen';
import { CsvImportScreen } from './CsvImportScreen';
import { ExportRows } from './ExportRows';
import { ImportRunView } from './ImportRunView';
import { ImportStartView } from './ImportStartView';
import { ImportUpload } from './ImportUpload';

const mockCallable = jest.fn();
jest.mock('../../services/backend/useCallable', () => ({ useCallable: () => mockCallable }));
jest.mock('../../services/backend/useLiveData', () => ({ useLiveQuery: () => ({ status: 'ready', data: [] }) }));

const HEADER = 'Name,Metal,Qty,Weight (g),Purity,Total cost,Date\n';
const BAR_ROW = 'Cast bar,gold,1,10,999,800,2024-07-12\n';
const RUN = { id: 'run', fileName: 'stack.csv', rowCount: 1000, sentCount: 400, createdCount: 400 };

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function chooseFile(text, { document, ...options } = {}) {
  const pickSpreadsheet = async () => ({
    name: 'stack.csv',
    size: text.length,
    readText: async () => text,
    ...document,
  });
  const element = (
    <>
      <CsvImportScreen />
      <ImportUpload />
    </>
  );
  await renderScreen(element, { services: { documentPicker: { pickSpreadsheet } }, ...options });
  await pressButton('Choose a CSV file');
}

beforeEach(() => mockCallable.mockReset());

describe('CsvImportScreen', () => {
  it('refuses an oversize file without reading it', async () => {
    const readText = jest.fn();
    await chooseFile('', { document: { size: MAX_FILE_BYTES + 1, readText } });
    expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });

  it('explains a file that cannot be read as text', async () => {
    await chooseFile('', { document: { readText: () => Promise.reject(new Error('Invalid encoding.')) } });
    expect(await screen.findByText(/couldn't be opened as text/)).toBeOnTheScreen();
  });

  it('shows progress while the file is read', async () => {
    await chooseFile('', { document: { readText: () => new Promise(() => {}) } });
    expect(await screen.findByRole('progressbar', { name: 'Reading your file' })).toBeOnTheScreen();
  });

  it('shows the totals of the file', async () => {
    await chooseFile(HEADER + BAR_ROW + BAR_ROW);
    expect(await screen.findByText('$1,600.00')).toBeOnTheScreen();
    expect(screen.getByText('0.642 ozt')).toBeOnTheScreen();
  });

  it('allows the import only once the question is answered', async () => {
    await chooseFile(HEADER + BAR_ROW.replace('2024-07-12', '03/04/2024'));
    expect(await screen.findByRole('button', { name: 'Answer 1 question first' })).toBeDisabled();
    await userEvent.press(screen.getByRole('radio', { name: 'Month, day, year' }));
    expect(await screen.findByRole('button', { name: 'Import 1 holding' })).toBeEnabled();
  });

  it('lists a row that is left out with its number and cause', async () => {
    await chooseFile(HEADER + BAR_ROW + BAR_ROW.replace('gold', 'copper'));
    await userEvent.press(await screen.findByRole('radio', { name: 'Left out (1)' }));
    expect(await screen.findByText('Row 3')).toBeOnTheScreen();
    expect(screen.getByText(/"copper" isn't gold/)).toBeOnTheScreen();
  });

  it('reads the file again after a column is corrected', async () => {
    await chooseFile('Name,Metal,Heft,Purity,Total cost\nCast bar,gold,10 g,999,800');
    await pressButton(/Heft/);
    await answerPrompt('Unit weight');
    expect(await screen.findByRole('button', { name: 'Import 1 holding' })).toBeOnTheScreen();
  });

  it('offers only an upgrade to a free user without room', async () => {
    await chooseFile(HEADER + BAR_ROW, { user: { holdingCount: 50 } });
    expect(await screen.findByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
  });

  it('sends the rows in batches under one import id', async () => {
    mockCallable.mockResolvedValue({ createdCount: 401 });
    await chooseFile(HEADER + BAR_ROW.repeat(401), { user: { plan: 'premium' } });
    await pressButton('Import 401 holdings');
    await screen.findByText('401 holdings added');
    const [[first], [second]] = mockCallable.mock.calls;
    expect([first.rows.length, second.rows.length, second.importId]).toEqual([400, 1, first.importId]);
  });

  it('starts one import for a double tap', async () => {
    mockCallable.mockResolvedValue({ createdCount: 1 });
    await chooseFile(HEADER + BAR_ROW);
    const importButton = await screen.findByRole('button', { name: 'Import 1 holding' });
    fireEvent.press(importButton);
    fireEvent.press(importButton);
    await screen.findByText('1 holding added');
    expect(mockCallable).toHaveBeenCalledTimes(1);
  });

  it('pauses when the server refuses a batch, and continues on request', async () => {
    mockCallable.mockRejectedValueOnce(new AppError('rateLimited', '')).mockResolvedValue({ createdCount: 1 });
    await chooseFile(HEADER + BAR_ROW);
    await pressButton('Import 1 holding');
    await pressButton('Continue');
    expect(await screen.findByText('1 holding added')).toBeOnTheScreen();
  });
});

describe('ImportRunView', () => {
  it('shows how far the import is', async () => {
    await renderScreen(<ImportRunView run={RUN} />);
    expect(screen.getByText('400 of 1,000 holdings')).toBeOnTheScreen();
  });

  it('is paused while offline', async () => {
    await renderScreen(<ImportRunView run={RUN} />, { isOnline: false });
    expect(screen.getByText('Import paused')).toBeOnTheScreen();
  });

  it('offers no undo when nothing was added', async () => {
    await renderScreen(<ImportRunView run={{ ...RUN, sentCount: 1000, createdCount: 0 }} />);
    expect(screen.queryByRole('button', { name: 'Undo import' })).toBeNull();
  });
});

describe('ImportStartView', () => {
  it('offers to finish an interrupted undo', async () => {
    const importRecord = { id: 'run', fileName: 'stack.csv', createdCount: 900, status: 'undoing', createdAt: 0 };
    await renderScreen(<ImportStartView imports={{ status: 'ready', data: [importRecord] }} />);
    expect(screen.getByRole('button', { name: 'Finish undo stack.csv' })).toBeOnTheScreen();
  });

  it('offers a retry when the earlier imports fail to load', async () => {
    const retry = jest.fn();
    await renderScreen(<ImportStartView imports={{ status: 'error', retry }} />);
    await pressButton('Retry');
    expect(retry).toHaveBeenCalled();
  });
});

describe('ExportRows', () => {
  async function exportPages(pages) {
    const shareFile = jest.fn();
    for (const page of pages) mockCallable.mockResolvedValueOnce(page);
    await renderScreen(<ExportRows />, { user: { plan: 'premium' }, services: { share: { shareFile } } });
    await pressButton(/Export sales/);
    return shareFile;
  }

  it('shares the joined pages as one file', async () => {
    const shareFile = await exportPages([
      { text: 'first,', rowCount: 1, nextCursor: { createdAt: 1, id: 'sale' } },
      { text: 'second', rowCount: 1, nextCursor: null },
    ]);
    await waitFor(() => expect(shareFile).toHaveBeenCalledWith(expect.objectContaining({ content: 'first,second' })));
  });

  it('says so instead of sharing an empty file', async () => {
    const shareFile = await exportPages([{ text: 'header', rowCount: 0, nextCursor: null }]);
    expect(await screen.findByText('You have no sales to export yet.')).toBeOnTheScreen();
    expect(shareFile).not.toHaveBeenCalled();
  });
});
