import type { ReactNode } from 'react';

import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ProgressBar } from './ProgressBar';

export interface ReadingViewProps {
  title: string;
  fileName: string;
  fraction: number;
}

export function ReadingView({ title, fileName, fraction }: ReadingViewProps): ReactNode {
  return (
    <Screen title="Import" layout="flush">
      <EmptyState icon={FileSpreadsheet} title={title} message={fileName}>
        <ProgressBar label={title} fraction={fraction} />
      </EmptyState>
    </Screen>
  );
}
