/** The entry point of debug builds. It needs no store or Firebase account. */
import type { ReactElement } from 'react';
import { AppRegistry, NativeModules } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { name } from '../app.json';
import { App } from '../app/App';
import { createNativeServices } from '../app/native/createNativeServices';
import type { Services } from '../app/services/Services';
import { DEFAULT_DEV_PORT } from './devProtocol';
import { createFakeBilling } from './fakes/fakeBilling';
import { createFakePush } from './fakes/fakePush';

/** The dev server runs beside Metro, so it has the host from which this bundle was loaded. */
function getDevServerUrl(): string {
  const { scriptURL } = NativeModules.SourceCode.getConstants() as { scriptURL: string };
  return `http://${new URL(scriptURL).hostname || 'localhost'}:${DEFAULT_DEV_PORT}`;
}

const nativeServices = createNativeServices(getDevServerUrl());
const services: Services = {
  ...nativeServices,
  billing: createFakeBilling(nativeServices.clock, nativeServices.secureStorage),
  push: createFakePush(createUuid()),
};

function DebugApp(): ReactElement {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => DebugApp);
