import type { Sheet } from '@fineweight/core/csv/sheet';
import type { PickedDocument } from '../../services/documentPicker/documentPicker';

import { useState } from 'react';

import { createId } from '@fineweight/core/common/id';
import { UnreadableFileError } from '@fineweight/core/csv/importErrors';
import { assertFileSize, readSheet } from '@fineweight/core/csv/sheet';
import { useServices } from '../../services/services';
import { createProgressReporter } from './createProgressReporter';

export type SheetFile =
  | { status: 'none' }
  | { status: 'reading'; fileName: string; fraction: number }
  | { status: 'unreadable'; fileName: string; message: string }
  | { status: 'ready'; id: string; fileName: string; sheet: Sheet };

const READ_FAILURE_MESSAGE = "This file couldn't be opened as text. Save it on this phone as CSV UTF-8 and try again.";

/** Picks a file and splits it into rows. */
export function useSheetFile(): { file: SheetFile; pickFile: () => Promise<void>; clearFile: () => void } {
  const { documentPicker } = useServices();
  const [file, setFile] = useState<SheetFile>({ status: 'none' });

  async function readFile({ name: fileName, size, readText }: PickedDocument): Promise<void> {
    const setFraction = (fraction: number): void => setFile({ status: 'reading', fileName, fraction });
    try {
      assertFileSize(size ?? 0);
      setFraction(0);
      const sheet = await readSheet(await readText(), createProgressReporter(setFraction));
      setFile({ status: 'ready', id: createId(), fileName, sheet });
    } catch (error) {
      const message = error instanceof UnreadableFileError ? error.message : READ_FAILURE_MESSAGE;
      setFile({ status: 'unreadable', fileName, message });
    }
  }

  async function pickFile(): Promise<void> {
    const pickedDocument = await documentPicker.pickSpreadsheet();
    if (pickedDocument) await readFile(pickedDocument);
  }

  return { file, pickFile, clearFile: () => setFile({ status: 'none' }) };
}
