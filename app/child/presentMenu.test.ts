import { syncClients } from '../../dev/demo/setUpFamily';
import { DINNER, getOpenMenuTitle, readPlates, sendTitledMenu } from '../../test/meals';
import { createTestFamily } from '../../test/testFamily';
import { cancelMenu } from '../parent/menus/cancelMenu';
import { markFoodUnavailable } from '../parent/menus/reopenMenu';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { OPEN_MENU } from './childState';
import { getChildView } from './childView';

/** From the test clock's 5:30 PM to 3:30 AM. */
const PAST_EXPIRY_MS = 10 * HOUR_MS;

test('a menu that arrives after it has expired does not open', async () => {
  const { clock, tablet, parent, child } = await createTestFamily({ savedMenus: [DINNER] });
  tablet.services.network.setOffline(true);
  await child.syncNow();
  await sendTitledMenu(parent, 'Dinner');
  await syncClients({ parent, child: null });
  clock.advanceTime(PAST_EXPIRY_MS);

  tablet.services.network.setOffline(false);
  await child.syncNow();

  expect(getOpenMenuTitle(child)).toBeNull();
});

test('an expired menu closes when the app returns to the foreground', async () => {
  const { clock, tablet, child } = await createTestFamily({ sentMenu: DINNER });
  tablet.services.lifecycle.setForeground(false);
  clock.advanceTime(PAST_EXPIRY_MS);

  tablet.services.lifecycle.setForeground(true);
  await child.syncNow();

  expect(getOpenMenuTitle(child)).toBeNull();
});

test('a menu that expires while the child is choosing stays open', async () => {
  const { clock, child } = await createTestFamily({ sentMenu: DINNER });

  clock.advanceTime(PAST_EXPIRY_MS);
  await child.syncNow();

  expect(getOpenMenuTitle(child)).toBe('Dinner');
});

test('Waiting does not show a choice whose food has run out', async () => {
  const family = await createTestFamily({ sentMenu: DINNER, chosenFoodIds: ['toast'] });
  const { clock, parent, child } = family;
  const [{ menu }] = await readPlates(parent);
  await markFoodUnavailable(parent, menu, 'toast');
  await syncClients(family);

  await cancelMenu(parent, child.store.getValue(OPEN_MENU).menu.id);
  await syncClients(family);

  expect(getChildView(child.store, clock.now() + MINUTE_MS)).toMatchObject({
    type: 'waiting',
    lastChoice: null,
  });
});
