// Grants or revokes the admin role. See docs/moderation.md.
import { parseArgs } from 'node:util';

const { values } = parseArgs({
  options: { project: { type: 'string' }, email: { type: 'string' }, revoke: { type: 'boolean', default: false } },
});

if (!values.project || !values.email) {
  console.error('Usage: npm run admin -- --project <Firebase project id> --email <address> [--revoke]');
  process.exit(2);
}

// firebase-admin reads the project id when it is initialized, so the import follows this assignment.
process.env.GOOGLE_CLOUD_PROJECT = values.project;
const { setAdminRole } = await import('../src/admin/adminRole');

try {
  const uid = await setAdminRole(values.email, !values.revoke);
  console.log(`${values.revoke ? 'Revoked' : 'Granted'} the admin role of ${values.email} (uid ${uid}).`);
} catch (error) {
  console.error(`The role of ${values.email} in ${values.project} is unchanged. ${(error as Error).message}`);
  process.exitCode = 1;
}
