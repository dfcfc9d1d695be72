// The entry of debug builds: the real device adapters, the emulators, and stand-ins for the operator's accounts.
import 'react-native-get-random-values';

import type { TurboModule } from 'react-native';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { TurboModuleRegistry } from 'react-native';

import { registerApp } from '../../src/app/registerApp';
import { createDeviceServices } from '../../src/services/createDeviceServices';
import { createKeychainPersistence } from '../../src/services/keychain/keychainPersistence';
import { createFunctionsMediaStore } from '../../src/services/mediaStore/functionsMediaStore';
import { createEmulatorBackend } from '../standIns/emulatorBackend';
import { createFakeBilling } from '../standIns/fakeBilling';
import { fakeSocialSignIn } from '../standIns/fakeSocialSignIn';
import { SAMPLE_LINKS } from '../standIns/sampleLinks';

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

// The emulators run beside Metro, so the host that served this bundle reaches them too.
const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants();
const emulatorHost = new URL(scriptURL).hostname.replace('localhost', '127.0.0.1');

const deviceServices = createDeviceServices();
const backend = createEmulatorBackend(emulatorHost, createKeychainPersistence());

registerApp({
  ...deviceServices,
  backend,
  mediaStore: createFunctionsMediaStore(backend, deviceServices.fileSystem),
  socialSignIn: fakeSocialSignIn,
  billing: createFakeBilling(createAsyncStorage('fakeStore')),
  links: SAMPLE_LINKS,
});
