import { SIGN_IN_PATH } from '@child-meal-menu/contracts/session';
import type { MailMessage } from '../mail/Mailer';

export function createSignInEmail(publicUrl: string, email: string, code: string): MailMessage {
  const link = `${publicUrl}${SIGN_IN_PATH}#code=${code}`;
  return {
    to: email,
    subject: 'Sign in to Child Meal Menu',
    text: `Open this link on your phone:\n${link}\n\nOr type this code in the app: ${code}\n`,
    html: `<p><a href="${link}">Sign in</a></p><p>Or type this code in the app: ${code}</p>`,
  };
}
