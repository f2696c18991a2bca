import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name, serverHost } from './app.json';
import { App } from './app/App';
import { createBilling } from './app/native/billing';
import { createNativeServices } from './app/native/createNativeServices';
import { createPush } from './app/native/push';
import { createRuntime } from './app/runtime';

const nativeServices = createNativeServices(`https://${serverHost}`);
const services = {
  ...nativeServices,
  billing: createBilling(nativeServices),
  push: createPush(() => runtime.load()),
};
const runtime = createRuntime(services);

function ReleaseApp() {
  return createElement(App, { services, sharedRuntime: runtime });
}

AppRegistry.registerComponent(name, () => ReleaseApp);
