// Must load first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { name as appName } from './app.json';
import { App } from './src/App';
import { registerBackgroundFetch } from './src/services/native/backgroundFetch';
import { createNativeServices } from './src/services/native/createNativeServices';
import { runBackgroundSync } from './src/store/background/saga';
import { createAppStore } from './src/store/createAppStore';

const services = createNativeServices();
const store = createAppStore(services);

registerBackgroundFetch(() => store.runSaga(runBackgroundSync));

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App store={store} services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
