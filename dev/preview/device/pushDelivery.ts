import type { FakeServices } from '../../fakes/fakeServices';
import type { DevConnection } from '../devConnection';

/** Delivers each new push for pushToken to the app, unless the device is offline. */
export function startPushDelivery(
  connection: DevConnection,
  { network, push }: FakeServices,
  pushToken: string,
): void {
  let handledCount = connection.getState().pushes.length;
  connection.addListener(({ pushes }) => {
    const hasNewPush = pushes.slice(handledCount).some(({ token }) => token === pushToken);
    handledCount = pushes.length;
    if (hasNewPush && !network.isOffline()) {
      void push.receiveMessage();
    }
  });
}
