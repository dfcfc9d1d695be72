import firebaseConfig from '../../../firebase.dev.json' with { type: 'json' };

/** The `demo-` prefix makes the Firebase CLI refuse any connection to a real project. */
export const EMULATOR_PROJECT_ID = 'demo-fineweight';

export const EMULATOR_HOST = '127.0.0.1';

export const EMULATOR_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
};

/** The base URL of the dev entry's functions, which are all served through its `routeRequest`. */
export function getEmulatorFunctionsUrl(host: string = EMULATOR_HOST): string {
  return `http://${host}:${EMULATOR_PORTS.functions}/${EMULATOR_PROJECT_ID}/us-central1/routeRequest`;
}
