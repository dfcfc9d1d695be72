import { writeFileSync } from 'node:fs';

import { createIndexFile, INDEX_FILE_URL, loadQuerySamples } from './firestoreIndexes';

writeFileSync(INDEX_FILE_URL, `${JSON.stringify(createIndexFile(await loadQuerySamples()), null, 2)}\n`);
