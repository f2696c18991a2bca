import escapeHtml from 'escape-html';
import type { ServerConfig } from '../ServerConfig';
import { renderPage, renderSupportLink } from './renderPage';

export function renderPrivacyPage(config: ServerConfig): string {
  return renderPage(
    'Privacy',
    /* HTML */ `<h1>Privacy</h1>
      <p>What Child Meal Menu stores, where, and for how long.</p>
      <section class="highlight">
        <h2>In short</h2>
        <ul>
          <li>We ask only for your email address and a nickname for your child.</li>
          <li>Your plate history stays on your phone.</li>
          <li>There are no ads and no tracking, and we never sell your data.</li>
          <li>Your child has no account, and the tablet shows no links or purchases.</li>
        </ul>
      </section>
      <section>
        <h2>On your devices</h2>
        <p>
          Your phone holds your kitchen, food photos, saved menus, plate history and notes. Insights
          and Snapshots are made there. A Snapshot, spreadsheet or backup file goes only where you
          choose to share it. If your phone backs up to iCloud or Google, that backup includes this
          data, but never your sign-in.
        </p>
        <p>
          The tablet holds the current menu, its pictures and your child’s latest choices. It erases
          them the next time it is online after you unpair it.
        </p>
      </section>
      <section>
        <h2>On our server</h2>
        <dl>
          <dt>Your email, your child’s nickname and the Read aloud setting</dt>
          <dd>
            To sign you in and set up your devices. Kept until you delete your account. An address
            that never finishes signing in is removed in the next daily cleanup after its code
            expires.
          </dd>
          <dt>Menus you send and your child’s choices</dt>
          <dd>
            To carry them between phone and tablet. Removed in the daily cleanup 30 days after the
            choice, or 30 days after sending if there was none.
          </dd>
          <dt>Your photos on a menu you send</dt>
          <dd>
            Stored without location or camera details, and shown only to your family’s devices.
            Removed with the last menu that uses them.
          </dd>
          <dt>Each device’s name, notification token and time of last use</dt>
          <dd>
            To list your devices and send alerts. Removed 30 days after you sign out or unpair.
          </dd>
          <dt>Your subscription’s plan, status and dates</dt>
          <dd>
            So that one subscription covers both devices. Kept until you delete your account. We
            never see your payment details.
          </dd>
          <dt>A scrambled form of your IP address</dt>
          <dd>
            To limit repeated sign-in and pairing attempts. Used for 15 minutes, then removed in the
            daily cleanup.
          </dd>
        </dl>
      </section>
      <section>
        <h2>Who else handles it</h2>
        <ul>
          <li>
            Our hosting provider runs the server, and our email provider delivers your sign-in
            email.
          </li>
          <li>
            Google’s Firebase Cloud Messaging and Apple deliver notifications, using an identifier
            for the app on your device. A notification holds no name or food.
          </li>
          <li>The App Store or Google Play handles your subscription.</li>
        </ul>
      </section>
      <section>
        <h2>Your choices</h2>
        <p>
          In Settings you can change the nickname, save a backup, delete your history or
          <a href="/delete-account">delete your account</a>. Camera, photo and notification access
          are optional.
        </p>
        <p>
          ${escapeHtml(config.operatorName)} runs Child Meal Menu and is responsible for this data.
          For a copy, a correction or any question, write to ${renderSupportLink(config)}.
        </p>
      </section>`,
  );
}
