import type { Feature } from '../../ui/navigation';

import { CsvImportScreen } from './CsvImportScreen';
import { ImportUpload } from './ImportUpload';

declare global {
  interface AppRoutes {
    CsvImport: undefined;
  }
}

export const csvFeature: Feature = {
  screens: { CsvImport: { component: CsvImportScreen } },
  SessionTasks: ImportUpload,
};
