import { CODE_LIFETIME_MS } from '@child-meal-menu/contracts/codes';
import { APP_URL_SCHEME, SIGN_IN_CODE_LENGTH } from '@child-meal-menu/contracts/session';
import { renderPage } from './renderPage';

/** The code is in the URL's fragment, which browsers do not send, so only a script can show it. */
export const SIGN_IN_SCRIPT = `
function showCode() {
  const code = /^#code=([0-9A-Z]{${SIGN_IN_CODE_LENGTH}})\\b/.exec(location.hash)?.[1] ?? '';
  document.getElementById('code').textContent = code;
  document.getElementById('app-link').href = '${APP_URL_SCHEME}://sign-in#code=' + code;
  document.getElementById('with-code').hidden = code === '';
  document.getElementById('without-code').hidden = code !== '';
}
showCode();
addEventListener('hashchange', showCode);
`;

/** Shown when the emailed link opens in a browser instead of the app. */
export function renderSignInPage(): string {
  return renderPage(
    'Sign in',
    /* HTML */ `<div class="sign-in">
        <div class="plate">
          <img src="/library/chicken-nuggets.webp" alt="" />
          <img src="/library/strawberries.webp" alt="" />
          <img src="/library/crackers.webp" alt="" />
        </div>
        <div id="with-code" hidden>
          <h1>Finish signing in</h1>
          <p>Use the phone where you typed your email.</p>
          <a id="app-link" class="button">Open Child Meal Menu</a>
          <section>
            <h2>On another device?</h2>
            <p>Type this code in the app on your phone.</p>
            <p id="code" class="code"></p>
            <p class="secondary">It works once, for ${CODE_LIFETIME_MS / 60_000} minutes.</p>
          </section>
        </div>
        <div id="without-code">
          <h1>Sign in with your code</h1>
          <p>
            Open Child Meal Menu on your phone and type the code from our email. You can ask for a
            new email there too.
          </p>
        </div>
      </div>
      <script src="/static/sign-in.js"></script>`,
  );
}
