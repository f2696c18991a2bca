import { createRuntime } from '../../../app/runtime';
import { DEMO_FAMILY } from '../../demo/demoFamily';
import { setUpFamily } from '../../demo/setUpFamily';
import { waitForState } from '../../demo/waitForState';
import { DEMO_EMAIL_DOMAIN } from '../../devProtocol';
import type { DevConnection } from '../devConnection';
import { createBrowserServices } from './browserServices';

/** Writes the first state of both devices: the demo family, or that of a browser test. */
export async function initializeDevices(connection: DevConnection): Promise<void> {
  // A new address gives each browser, and each reset, a family of its own.
  const demoEmail = `parent-${crypto.randomUUID().slice(0, 6)}@${DEMO_EMAIL_DOMAIN}`;
  const setup = window.familySetup ?? { ...DEMO_FAMILY, email: demoEmail };
  const phone = createRuntime(await createBrowserServices('phone', connection.clock));
  const tablet = createRuntime(await createBrowserServices('tablet', connection.clock));

  await setUpFamily({ phone, tablet }, setup, (email) =>
    waitForState(
      connection,
      ({ emails }) => emails.findLast(({ recipient }) => recipient === email)?.signInCode,
    ),
  );
  await Promise.all([phone.stop(), tablet.stop()]);
}
