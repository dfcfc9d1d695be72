import type { Services } from '../services/services';

import { AppRegistry } from 'react-native';

import appConfig from '../../app.json';
import { App } from './App';

/** Registers the root component under the name that the native projects start. */
export function registerApp(services: Services): void {
  AppRegistry.registerComponent(appConfig.name, () => () => <App services={services} />);
}
