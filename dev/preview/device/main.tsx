import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createRoot } from 'react-dom/client';
import { connectToDevServer } from '../devConnection';
import { initializeDevicesOnce } from '../deviceStorage';
import { readOfflineSetting, writeOfflineSetting } from '../offlineSetting';
import { getPushToken } from '../pushTokens';
import { createBrowserServices } from './browserServices';
import { emulateFontScale } from './fontScale';
import { suppressNativeDriverWarning } from './nativeDriverWarning';
import { startPushDelivery } from './pushDelivery';
import { suppressRetargetedClicks } from './retargetedClicks';
import { startStatusBar } from './statusBar';

const deviceName =
  new URLSearchParams(location.search).get('name') === 'tablet' ? 'tablet' : 'phone';

const [connection] = await Promise.all([
  connectToDevServer(),
  LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
  // A phone has its fonts before the first frame.
  ...[...document.fonts].map((font) => font.load()),
]);

// Skia reads the CanvasKit global at import time, so the app's modules are imported after it loads.
const [{ App }, { initializeDevices }] = await Promise.all([
  import('../../../app/App'),
  import('./initializeDevices'),
]);
await initializeDevicesOnce(() => initializeDevices(connection));

const services = await createBrowserServices(deviceName, connection.clock);
suppressNativeDriverWarning();
suppressRetargetedClicks();
startStatusBar(services);
startPushDelivery(connection, services, getPushToken(deviceName));
services.network.setOffline(readOfflineSetting(deviceName));
services.networkStatus.addListener((isConnected) => writeOfflineSetting(deviceName, !isConnected));
services.billing.setConnection(readOfflineSetting('store') ? 'unreachable' : 'reachable');
window.services = services;
window.emulateFontScale = emulateFontScale;
window.prepareServices?.(services);

createRoot(document.getElementById('root') as HTMLElement).render(<App services={services} />);
