import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeAdapters } from './src/native/createNativeAdapters';
import { createServices } from './src/services/createServices';

// Module scope, because Android delivers notification events without mounting a component.
const services = createServices(createNativeAdapters());

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
