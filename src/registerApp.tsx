import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { App } from './App';
import type { Services } from './services';

export function registerApp(services: Services): void {
  function Root() {
    return <App services={services} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
}
