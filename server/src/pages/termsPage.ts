import escapeHtml from 'escape-html';
import type { ServerConfig } from '../ServerConfig';
import { renderPage, renderSupportLink } from './renderPage';

export function renderTermsPage(config: ServerConfig): string {
  return renderPage(
    'Terms of use',
    /* HTML */ `<h1>Terms of use</h1>
      <p>
        The agreement between you and ${escapeHtml(config.operatorName)} when you use Child Meal
        Menu.
      </p>
      <section class="notice">
        <h2>Not therapy or medical advice</h2>
        <p>
          Child Meal Menu helps your family talk about meals. It does not diagnose or treat
          anything, and it does not check foods for allergens, choking risk or nutrition. If you are
          worried about your child’s eating, talk to their doctor.
        </p>
      </section>
      <section>
        <h2>Your account</h2>
        <p>
          You must be an adult who cares for the child. You decide what goes on each menu. Anyone
          who can read your email can sign in, so keep it secure.
        </p>
        <p>
          Use the app only for your own family, and do not upload anything unlawful or disrupt the
          service. We may close an account that does.
        </p>
      </section>
      <section>
        <h2>Free use and subscriptions</h2>
        <dl>
          <dt>Free</dt>
          <dd>Menus, saved menus, backups and a kitchen of up to 20 foods.</dd>
          <dt>With a subscription</dt>
          <dd>
            A kitchen with no limit, plate history, insights and Snapshots. One subscription covers
            your phone and your child’s tablet.
          </dd>
          <dt>Trial and renewal</dt>
          <dd>
            Plans are monthly or annual, at the price shown before you subscribe. If you are
            eligible, the first 14 days are free. The App Store or Google Play then charges you, and
            the plan renews until you cancel.
          </dd>
          <dt>Canceling</dt>
          <dd>
            Cancel in your store’s subscription settings, at least 24 hours before the trial or
            period ends. The store handles refunds. Deleting the app or your account does not cancel
            a subscription.
          </dd>
          <dt>When a subscription ends</dt>
          <dd>
            You return to free use. Your plates stay on your phone, hidden until you subscribe
            again, and your saved menus can still be sent.
          </dd>
        </dl>
      </section>
      <section>
        <h2>Your content and ours</h2>
        <p>
          Your photos, menus and notes are yours. We use what you send only to run the app, as the
          <a href="/privacy">privacy page</a> describes. The app and its food pictures are ours. You
          may share them in Snapshots.
        </p>
        <p>
          Your history is stored on your phone, and we cannot recover it. Save a backup before you
          change phones.
        </p>
      </section>
      <section>
        <h2>Availability</h2>
        <p>
          Menus and alerts depend on your devices and connection, and can be late. As far as the law
          allows, the app is provided as it is, and we are not liable for indirect loss. Your rights
          as a consumer are not affected.
        </p>
        <p>
          Changes to these terms appear on this page. For any question, write to
          ${renderSupportLink(config)}.
        </p>
      </section>`,
  );
}
