import { createPairCode } from '../../app/parent/pairing/createPairCode';
import { removeDevice } from '../../app/parent/pairing/removeDevice';
import { getTablet } from '../../app/parent/settings/family';
import { pairTablet, startJoining } from '../../app/session/pairTablet';
import type { SimulatedDevice } from './SimulatedDevice';
import type { SimulatedFamily } from './SimulatedFamily';

/** These wait for the server, so one can still be in progress during later steps. */
export const PAIRING_ACTIONS = {
  async unpairTablet(_family: SimulatedFamily, phone: SimulatedDevice) {
    const tablet = getTablet(phone.getClient().store);
    if (tablet) await removeDevice(phone.getClient(), tablet.id);
  },

  async pairTablet({ tablet }: SimulatedFamily, phone: SimulatedDevice) {
    const { status, installation } = tablet.runtime.getState();
    if (!installation) return;
    if (status === 'onboarding') await startJoining(installation);
    const { code } = await createPairCode(phone.getClient());
    const state = tablet.runtime.getState();
    if (state.status === 'joining') await pairTablet(state.installation, code);
  },
};
