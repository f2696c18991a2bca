import fc from 'fast-check';
import { DAY_MS, HOUR_MS } from '../../app/time/durations';
import { FOOD_IDS } from './SimulatedFamily';

/** type names a user action, a pairing action or a fault. The other fields are its parameters. */
export interface Step {
  type: string;
  device?: string;
}

const MAX_GROUP_COUNT = 24;
const REQUEST_TIMEOUT_STEP = { type: 'advanceTime', durationMs: 11_000 };

const tablet = fc.constant('tablet');
const phone = fc.constantFrom('phone1', 'phone1', 'phone2');
const device = fc.constantFrom('tablet', 'tablet', 'phone1', 'phone1', 'phone2');
const foodIds = fc.subarray(FOOD_IDS, { maxLength: 2 });
const count = fc.integer({ min: 1, max: 3 });

function defineStep(weight: number, type: string, parameters = {}) {
  const fields = { type: fc.constant(type), ...parameters };
  return { weight, arbitrary: fc.record(fields, { noNullPrototype: true }) };
}

const sendMenu = defineStep(4, 'sendMenu', { device: phone });
const reopenMeal = defineStep(4, 'reopenMeal', {
  device: phone,
  unavailableFoodIds: fc.subarray(FOOD_IDS, { maxLength: 1 }),
  foodIds,
});
const submitChoice = defineStep(4, 'submitChoice', { device: tablet, foodIds });
const cancelMenu = defineStep(2, 'cancelMenu', { device: phone });
const chooseOnPhone = defineStep(2, 'chooseOnPhone', { device: phone, foodIds });
const pairTablet = defineStep(1, 'pairTablet', { device: phone });

const userAction = fc.oneof(
  sendMenu,
  reopenMeal,
  submitChoice,
  cancelMenu,
  chooseOnPhone,
  pairTablet,
  defineStep(2, 'pickFoods', { device: tablet, foodIds }),
  defineStep(1, 'confirmStaleSend', { device: phone }),
);

/** One action, or a menu and its answer. */
const activity = fc.oneof(
  { weight: 3, arbitrary: fc.tuple(userAction) },
  { weight: 2, arbitrary: fc.tuple(fc.oneof(sendMenu, reopenMeal), submitChoice.arbitrary) },
);

const deviceFault = fc.oneof(
  defineStep(8, 'failRequests', {
    device,
    effect: fc.constantFrom(
      'dropRequest',
      'dropResponse',
      'holdRequest',
      'holdRequest',
      'holdResponse',
      'serverError',
      'captivePortal',
    ),
    path: fc.constantFrom('/', '/menus', '/menus', '/sync'),
    requestCount: count,
  }),
  defineStep(4, 'setOffline', { device, isOffline: fc.constant(true) }),
  defineStep(2, 'failWrites', { device, writeCount: count }),
  defineStep(3, 'forceQuit', { device, writeCount: fc.nat(3) }),
  defineStep(1, 'dropSocketMessages', { device }),
);

const event = fc.oneof(
  defineStep(8, 'advanceTime', { durationMs: fc.constantFrom(2000, 11_000, 31_000) }),
  defineStep(2, 'advanceTime', { durationMs: fc.constantFrom(3 * HOUR_MS, DAY_MS) }),
  defineStep(3, 'setOffline', { device, isOffline: fc.constant(false) }),
  defineStep(4, 'setForeground', { device, isForeground: fc.boolean() }),
  defineStep(5, 'releaseMessages', { index: fc.nat(3) }),
  defineStep(5, 'duplicateRequest', { offset: fc.nat(8) }),
  defineStep(2, 'receivePush', { device }),
  defineStep(2, 'expireTokens'),
  defineStep(1, 'restartServer'),
);

const tabletChange = fc.tuple(
  fc.oneof(defineStep(1, 'unpairTablet', { device: phone }), defineStep(1, 'replaceTablet')),
  pairTablet.arbitrary,
);

/**
 * A fault, the activity that meets it, and any part of the recovery. Independent steps would
 * leave a device offline for most of a run, and seldom put a fault in the way of a request.
 */
const faultEpisode = fc
  .record({
    fault: deviceFault,
    activities: fc.array(activity, { minLength: 1, maxLength: 3 }),
    hasTimeout: fc.boolean(),
    hasRelease: fc.boolean(),
    hasReconnection: fc.constantFrom(false, true, true, true),
  })
  .map(({ fault, activities, hasTimeout, hasRelease, hasReconnection }) => {
    const steps = [fault, ...activities.flat()];
    if (hasTimeout) steps.push(REQUEST_TIMEOUT_STEP);
    if (hasRelease) steps.push({ type: 'releaseMessages', index: 0 });
    if (hasReconnection && fault.isOffline) steps.push({ ...fault, isOffline: false });
    return steps;
  });

/** A Send that is still in the network when the next command of its phone reaches the server. */
const overtakenSend = fc
  .tuple(fc.oneof(sendMenu, reopenMeal), fc.oneof(sendMenu, cancelMenu, chooseOnPhone))
  .map(([send, command]) => [
    {
      type: 'failRequests',
      device: send.device,
      effect: 'holdRequest',
      path: '/menus',
      requestCount: 1,
    },
    send,
    { ...command, device: send.device },
    REQUEST_TIMEOUT_STEP,
  ]);

const stepGroup = fc.oneof(
  { weight: 8, arbitrary: activity },
  { weight: 9, arbitrary: faultEpisode },
  { weight: 8, arbitrary: fc.tuple(event) },
  { weight: 1, arbitrary: overtakenSend },
  { weight: 1, arbitrary: tabletChange },
);

export const STEP_SEQUENCE: fc.Arbitrary<Step[]> = fc
  .array(stepGroup, { maxLength: MAX_GROUP_COUNT, size: 'max' })
  .map((groups) => groups.flat());
