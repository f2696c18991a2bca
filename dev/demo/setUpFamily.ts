import type { ChildClient } from '../../app/child/childClient';
import { CHILD_OUTBOX, OPEN_MENU } from '../../app/child/childState';
import { submitChoice } from '../../app/child/submitChoice';
import { sendMenu } from '../../app/parent/menus/sendMenu';
import { SETUP_STEP } from '../../app/parent/onboarding/setupStep';
import type { ParentClient } from '../../app/parent/parentClient';
import { updateFamily } from '../../app/parent/settings/family';
import { PARENT_OUTBOX } from '../../app/parent/sync/parentOutbox';
import type { Runtime } from '../../app/runtime';
import type { FakeBilling } from '../fakes/fakeBilling';
import { buildSelections } from './buildSelections';
import type { FamilySetup } from './FamilySetup';
import { pairChild, signInParent, type ReadSignInCode } from './headlessSession';
import { seedJournal } from './seedJournal';
import { buildMenuContent, seedKitchen } from './seedKitchen';
import { waitForState } from './waitForState';

interface FamilyClients {
  parent: ParentClient;
  /** null if no tablet is paired. */
  child: ChildClient | null;
}

/** Brings two new devices to the state of setup, through the real API. null for stage fresh. */
export async function setUpFamily(
  { phone, tablet }: { phone: Runtime; tablet: Runtime },
  setup: FamilySetup,
  readSignInCode: ReadSignInCode,
): Promise<FamilyClients | null> {
  const {
    stage = 'paired',
    email = 'parent@example.com',
    nickname = 'Sam',
    setupStep = 'complete',
  } = setup;
  if (stage === 'fresh') {
    return null;
  }
  const parent = await signInParent(phone, { email, nickname }, readSignInCode);
  const child = stage === 'paired' ? await pairChild(tablet, parent) : null;
  await parent.store.write((transaction) => transaction.setValue(SETUP_STEP, setupStep));
  await seedKitchen(parent, setup);
  await seedJournal(parent, setup);
  if (setup.subscription) {
    await (parent.services.billing as FakeBilling).setStatus(setup.subscription);
  }
  await parent.checkBilling();
  if (setup.isSpeechEnabled) {
    await updateFamily(parent, { isSpeechEnabled: true });
  }
  if (setup.sentMenu) {
    await sendMenu(parent, buildMenuContent(setup.sentMenu), 'today');
  }
  await syncClients({ parent, child });
  if (child && setup.chosenFoodIds) {
    await chooseFoods(child, setup.chosenFoodIds);
    await syncClients({ parent, child });
  }
  return { parent, child };
}

/** Resolves when both outboxes are delivered, and each client has pulled what the other wrote. */
export async function syncClients({ parent, child }: FamilyClients): Promise<void> {
  await waitForState(parent.store, (reader) => reader.getRecords(PARENT_OUTBOX).length === 0);
  if (child) {
    await child.syncNow();
    await waitForState(child.store, (reader) => reader.getRecords(CHILD_OUTBOX).length === 0);
  }
  await parent.syncNow();
}

/** Waits until the tablet shows a menu, then answers it. */
export async function chooseFoods(child: ChildClient, foodIds: string[]): Promise<void> {
  const { menu } = await waitForState(child.store, (reader) => reader.getValue(OPEN_MENU));
  await submitChoice(child, menu.id, buildSelections(menu, foodIds));
}
