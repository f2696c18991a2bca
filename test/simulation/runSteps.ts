import { createRandom } from '../../dev/demo/random';
import type { TestServer } from '../server/startTestServer';
import { FAULTS } from './faults';
import { checkFinalInvariants, checkStepInvariants } from './invariants';
import { PAIRING_ACTIONS } from './pairingActions';
import { SimulatedFamily } from './SimulatedFamily';
import type { Step } from './steps';
import { USER_ACTIONS } from './userActions';

const STEP_DURATION_MS = 100;
/** Longer than the poll interval, the longest retry delay and the request timeout. */
const RECOVERY_STEP = { type: 'advanceTime', durationMs: 31_000 };

/** The only things that users must do after the faults: confirm a stale Send, and pair a tablet. */
const FINAL_STEPS = [
  RECOVERY_STEP,
  { type: 'confirmStaleSend', device: 'phone1' },
  { type: 'confirmStaleSend', device: 'phone2' },
  { type: 'pairTablet', device: 'phone1' },
  RECOVERY_STEP,
];

/** Runs steps on a new family, then stops the faults. Rejects if an invariant does not hold. */
export async function runSteps(server: TestServer, steps: Step[]) {
  // The app's retry delays have jitter, which must be the same each time that steps run.
  Math.random = createRandom(1);
  const family = new SimulatedFamily(server);
  try {
    await family.setUpDevices();
    for (const step of steps) await runStep(family, step);

    for (const device of family.devices) await device.removeFaults();
    await family.runUntilIdle();
    for (const step of FINAL_STEPS) await runStep(family, step);
    await checkFinalInvariants(family);
  } finally {
    await family.stopDevices();
  }
}

async function runStep(family: SimulatedFamily, step: Step) {
  const device = family.getDevice(step.device);
  if (step.type in FAULTS) {
    await FAULTS[step.type](family, device, step);
  } else {
    await device.openApp();
    await family.runUntilIdle();
    const runAction = USER_ACTIONS[step.type] ?? PAIRING_ACTIONS[step.type];
    if (device.getClient()) {
      runAction(family, device, step).catch((error) => device.logger.logError(step.type, error));
    }
  }
  await family.runUntilIdle();
  family.advanceTime(STEP_DURATION_MS);
  await family.runUntilIdle();
  checkStepInvariants(family);
}
