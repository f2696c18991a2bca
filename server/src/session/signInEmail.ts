import { CODE_LIFETIME_MS } from '@child-meal-menu/contracts/codes';
import { SIGN_IN_PATH } from '@child-meal-menu/contracts/session';
import type { MailMessage } from '../mail/Mailer';
import { DARK_COLORS, LIGHT_COLORS } from '../pages/palette';

const SUBJECT = 'Sign in to Child Meal Menu';
const EXPIRY_TEXT = `The link and the code work once, for ${CODE_LIFETIME_MS / 60_000} minutes.`;
const SAFETY_TEXT =
  'Don’t share them with anyone. If you didn’t ask to sign in, ignore this email.';

/** Light colors are inline, because some mail clients drop style elements. */
const STYLES = {
  page: `padding: 32px 16px; background: ${LIGHT_COLORS.background}; text-align: center;
    font: 600 16px/1.5 Nunito, ui-rounded, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif`,
  brand: `margin: 0 0 20px; color: ${LIGHT_COLORS.accent}; font-size: 20px; font-weight: 800`,
  card: `max-width: 380px; margin: 0 auto; padding: 28px 20px; border-radius: 24px;
    background: ${LIGHT_COLORS.surface}; color: ${LIGHT_COLORS.textPrimary}`,
  title: 'margin: 0 0 8px; font-size: 28px; font-weight: 800; line-height: 1.2',
  button: `display: block; margin: 20px 0 24px; padding: 16px; border-radius: 16px;
    background: ${LIGHT_COLORS.accent}; color: ${LIGHT_COLORS.onAccent};
    font-size: 17px; font-weight: 800; text-decoration: none`,
  code: `margin: 12px 0 0; padding: 12px 4px; border-radius: 16px;
    background: ${LIGHT_COLORS.accentContainer}; color: ${LIGHT_COLORS.accent};
    font-size: 28px; font-weight: 800; letter-spacing: 4px`,
  text: 'margin: 0; font-weight: 400; text-wrap: balance',
  note: `max-width: 380px; margin: 20px auto 0; color: ${LIGHT_COLORS.textSecondary};
    font-size: 14px; font-weight: 400`,
};

const DARK_STYLESHEET = `@media (prefers-color-scheme: dark) {
  body, .page { background: ${DARK_COLORS.background} !important }
  .brand { color: ${DARK_COLORS.accent} !important }
  .card { background: ${DARK_COLORS.surface} !important; color: ${DARK_COLORS.textPrimary} !important }
  .button { background: ${DARK_COLORS.accent} !important; color: ${DARK_COLORS.onAccent} !important }
  .code { background: ${DARK_COLORS.accentContainer} !important; color: ${DARK_COLORS.accent} !important }
  .note { color: ${DARK_COLORS.textSecondary} !important }
}`;

export function createSignInEmail(publicUrl: string, email: string, code: string): MailMessage {
  const link = `${publicUrl}${SIGN_IN_PATH}#code=${code}`;
  const paragraphs = [
    'To sign in to Child Meal Menu, open this link on the phone where you typed your email:',
    link,
    `Or type this code in the app: ${code}`,
    `${EXPIRY_TEXT} ${SAFETY_TEXT}`,
  ];
  return {
    to: email,
    subject: SUBJECT,
    text: paragraphs.join('\n\n'),
    html: renderHtml(link, code),
  };
}

/** Loads no image or font, so opening the email tells no one. */
function renderHtml(link: string, code: string): string {
  return /* HTML */ `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${SUBJECT}</title>
        <style>
          ${DARK_STYLESHEET}
        </style>
      </head>
      <body style="margin: 0; background: ${LIGHT_COLORS.background}">
        <div class="page" style="${STYLES.page}">
          <p class="brand" style="${STYLES.brand}">Child Meal Menu</p>
          <div class="card" style="${STYLES.card}">
            <h1 style="${STYLES.title}">Your sign-in link</h1>
            <p style="${STYLES.text}">Open it on the phone where you typed your email.</p>
            <a class="button" style="${STYLES.button}" href="${link}">Sign in</a>
            <p style="${STYLES.text}">Or type this code in the app:</p>
            <p class="code" style="${STYLES.code}">${code}</p>
          </div>
          <p class="note" style="${STYLES.note}">${EXPIRY_TEXT} ${SAFETY_TEXT}</p>
        </div>
      </body>
    </html>`;
}
