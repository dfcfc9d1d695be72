import type { DocumentPicker } from '../../src/services/documentPicker/documentPicker';

export const browserDocumentPicker: DocumentPicker = {
  pickSpreadsheet: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', accept: '.csv,.tsv,.txt' });
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, size: file.size, readText: () => file.text() } : null);
      });
      input.click();
    }),
};
