// Deploys the rules, the indexes and the release functions: `npm run deploy -- --project PROJECT_ID`.
import { execa } from 'execa';

import { requireFirebaseCli } from './prerequisites';

await requireFirebaseCli();
await execa('tsx', ['packages/functions/scripts/build.ts', 'release'], { preferLocal: true, stdio: 'inherit' });
const { exitCode } = await execa('firebase', ['deploy', '--only=firestore,functions', ...process.argv.slice(2)], {
  reject: false,
  stdio: 'inherit',
});
process.exit(exitCode ?? 1);
