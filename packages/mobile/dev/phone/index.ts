// The entry of debug builds: the real device adapters, the emulators, and stand-ins for the operator's accounts.
import 'react-native-get-random-values';

import type { TurboModule } from 'react-native';

import { TurboModuleRegistry } from 'react-native';

import { registerApp } from '../../src/app/registerApp';
import { createDeviceServices } from '../../src/services/createDeviceServices';
import { createKeychainPersistence } from '../../src/services/keychain/keychainPersistence';
import { createEmulatorBackend } from '../standIns/emulatorBackend';
import { fakeSocialSignIn } from '../standIns/fakeSocialSignIn';
import { SAMPLE_LINKS } from '../standIns/sampleLinks';

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

// The emulators run beside Metro, so the host that served this bundle reaches them too.
const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants();
const emulatorHost = new URL(scriptURL).hostname.replace('localhost', '127.0.0.1');

registerApp({
  ...createDeviceServices(),
  backend: createEmulatorBackend(emulatorHost, createKeychainPersistence()),
  socialSignIn: fakeSocialSignIn,
  links: SAMPLE_LINKS,
});
