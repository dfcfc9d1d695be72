const REQUIRED_VARIABLES = ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST'];

/** Without these variables firebase-admin connects to a real project. */
export function assertEmulatorEnvironment(): void {
  const missingVariables = REQUIRED_VARIABLES.filter((name) => !process.env[name]);
  if (missingVariables.length > 0) {
    throw new Error(`This code runs only against the emulators. Missing variables: ${missingVariables.join(', ')}.`);
  }
}
