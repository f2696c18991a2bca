import { deleteDB } from 'idb';

const INITIALIZED_KEY = 'areDevicesInitialized';

/** Calls initializeDevices once per browser profile, even if both devices launch together. */
export async function initializeDevicesOnce(initializeDevices: () => Promise<void>): Promise<void> {
  await navigator.locks.request(INITIALIZED_KEY, async () => {
    if (localStorage.getItem(INITIALIZED_KEY) === null) {
      // An interrupted initialization may have left data.
      await eraseDevices();
      await initializeDevices();
      markDevicesInitialized();
    }
  });
}

/** Erases both devices. At their next launch they get the demo family, or stay new. */
export async function resetDevices(nextState: 'demo' | 'fresh'): Promise<void> {
  await navigator.locks.request(INITIALIZED_KEY, async () => {
    await eraseDevices();
    if (nextState === 'fresh') {
      markDevicesInitialized();
    }
  });
}

function markDevicesInitialized(): void {
  localStorage.setItem(INITIALIZED_KEY, 'true');
}

/** Erases the databases, files and secrets of both devices. */
async function eraseDevices(): Promise<void> {
  localStorage.clear();
  const databases = await indexedDB.databases();
  await Promise.all(databases.map(({ name = '' }) => deleteDB(name)));
}
