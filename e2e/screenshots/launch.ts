import { DEMO_FAMILY } from '../../dev/demo/demoFamily';
import { captureScreen } from '../fixtures/captureScreen';
import { test } from '../fixtures/test';

test('demo family', async ({ openDevices }) => {
  const { phone, tablet } = await openDevices(DEMO_FAMILY);

  await captureScreen(phone, 'demo-phone');
  await captureScreen(tablet, 'demo-tablet');
});

test('storage fails to load', async ({ openDevice }) => {
  const phone = await openDevice('phone');
  await phone.restart(({ databases }) => databases.setFailingOperations(['read']));

  await captureScreen(phone, 'load-failed');
});
