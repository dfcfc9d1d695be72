import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';

import { EMULATOR_HOST } from '@fineweight/core/dev/emulators';
import appConfig from '../../app.json';
import { registerApp } from '../../src/app/registerApp';
import { createFunctionsMediaStore } from '../../src/services/mediaStore/functionsMediaStore';
import { createEmulatorBackend } from '../standIns/emulatorBackend';
import { createFakeBilling } from '../standIns/fakeBilling';
import { fakeSocialSignIn } from '../standIns/fakeSocialSignIn';
import { SAMPLE_LINKS } from '../standIns/sampleLinks';
import { browserAuthentication } from './browserAuthentication';
import { browserConnectivity } from './browserConnectivity';
import { browserDatePicker } from './browserDatePicker';
import { browserDocumentPicker } from './browserDocumentPicker';
import { browserFileSystem } from './browserFileSystem';
import { browserCamera, browserImageResizer, browserPhotoLibrary } from './browserPhotos';
import { browserPush } from './browserPush';
import { browserShare } from './browserShare';
import { browserWebView } from './browserWebView';

const backend = createEmulatorBackend(EMULATOR_HOST, browserLocalPersistence);

registerApp({
  backend,
  mediaStore: createFunctionsMediaStore(backend, browserFileSystem),
  fileSystem: browserFileSystem,
  camera: browserCamera,
  photoLibrary: browserPhotoLibrary,
  imageResizer: browserImageResizer,
  // The library's browser build stores in IndexedDB.
  storage: createAsyncStorage('fineweight'),
  connectivity: browserConnectivity,
  datePicker: browserDatePicker,
  documentPicker: browserDocumentPicker,
  share: browserShare,
  push: browserPush,
  webView: browserWebView,
  deviceAuthentication: browserAuthentication,
  socialSignIn: fakeSocialSignIn,
  billing: createFakeBilling(createAsyncStorage('fakeStore')),
  links: SAMPLE_LINKS,
});

AppRegistry.runApplication(appConfig.name, { rootTag: document.getElementById('root') });
