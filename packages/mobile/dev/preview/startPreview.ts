import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';

import { EMULATOR_HOST } from '@fineweight/core/dev/emulators';
import appConfig from '../../app.json';
import { registerApp } from '../../src/app/registerApp';
import { createEmulatorBackend } from '../standIns/emulatorBackend';
import { fakeSocialSignIn } from '../standIns/fakeSocialSignIn';
import { SAMPLE_LINKS } from '../standIns/sampleLinks';
import { browserConnectivity } from './browserConnectivity';
import { browserDatePicker } from './browserDatePicker';

registerApp({
  backend: createEmulatorBackend(EMULATOR_HOST, browserLocalPersistence),
  // The library's browser build stores in IndexedDB.
  storage: createAsyncStorage('fineweight'),
  connectivity: browserConnectivity,
  datePicker: browserDatePicker,
  socialSignIn: fakeSocialSignIn,
  links: SAMPLE_LINKS,
});

AppRegistry.runApplication(appConfig.name, { rootTag: document.getElementById('root') });
