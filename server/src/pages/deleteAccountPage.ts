import type { ServerConfig } from '../ServerConfig';
import { renderPage, renderSupportLink } from './renderPage';

export function renderDeleteAccountPage(config: ServerConfig): string {
  return renderPage(
    'Delete your account',
    /* HTML */ `<h1>Delete your account</h1>
      <p>You can do this at any time. It cannot be undone.</p>
      <section class="notice">
        <h2>Cancel your subscription first</h2>
        <p>
          Deleting your account does not stop payments. If you subscribe, cancel in the App Store or
          Google Play.
        </p>
      </section>
      <section>
        <h2>In the app</h2>
        <ol>
          <li>Open Child Meal Menu on your phone.</li>
          <li>Open <strong>Settings</strong>. To keep your plates, save a backup.</li>
          <li>Tap <strong>Delete account</strong> and confirm.</li>
        </ol>
      </section>
      <section>
        <h2>Without the app</h2>
        <p>
          Write to ${renderSupportLink(config)} from the address that you sign in with. We will
          reply to confirm, then delete the account.
        </p>
      </section>
      <section>
        <h2>What is deleted</h2>
        <dl>
          <dt>From our server, right away</dt>
          <dd>
            Your email address, your child’s nickname, your devices, menus, choices, photos and
            subscription status.
          </dd>
          <dt>From the tablet</dt>
          <dd>The menu, its pictures and the choices, the next time it is online.</dd>
          <dt>From your phone</dt>
          <dd>
            Your kitchen, saved menus and plates, on the phone where you delete the account. On any
            other phone, remove the app to erase them.
          </dd>
          <dt>What stays</dt>
          <dd>
            Backups and Snapshots that you saved or shared, and the store’s record of your
            purchases.
          </dd>
        </dl>
      </section>`,
  );
}
