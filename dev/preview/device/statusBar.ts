import type { Services } from '../../../app/services/Services';

const REFRESH_INTERVAL_MS = 1000;

/** Keeps the time and signal icons of the simulated status bar up to date. */
export function startStatusBar({ clock, networkStatus }: Services): void {
  const statusBar = document.getElementById('status-bar');

  function updateTime(): void {
    const time = new Date(clock.now()).toLocaleTimeString('en-US', { timeStyle: 'short' });
    statusBar?.setAttribute('data-time', time.replace(/\s[AP]M$/, ''));
    clock.setTimeout(updateTime, REFRESH_INTERVAL_MS);
  }

  updateTime();
  networkStatus.addListener((isConnected) =>
    statusBar?.toggleAttribute('data-offline', !isConnected),
  );
}
