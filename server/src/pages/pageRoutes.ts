import { SIGN_IN_PATH } from '@child-meal-menu/contracts/session';
import type { FastifyInstance } from 'fastify';
import path from 'node:path';
import { allowCallers } from '../auth/accessControl';
import { PUBLIC_CACHE_CONTROL, sendFile } from '../http/sendFile';
import type { ServerContext } from '../ServerContext';
import { renderDeleteAccountPage } from './deleteAccountPage';
import { renderPrivacyPage } from './privacyPage';
import { renderSignInPage, SIGN_IN_SCRIPT } from './signInPage';
import { FONT_FILE_BY_WEIGHT, STYLESHEET } from './stylesheet';
import { renderTermsPage } from './termsPage';

const SECURITY_HEADERS = {
  'content-security-policy': "default-src 'self'; base-uri 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
};

export function registerPageRoutes(server: FastifyInstance, { config }: ServerContext): void {
  function serveText(urlPath: string, mediaType: string, text: string): void {
    server.get(urlPath, allowCallers('anyone'), (_request, reply) =>
      reply.headers(SECURITY_HEADERS).type(`${mediaType}; charset=utf-8`).send(text),
    );
  }

  serveText(SIGN_IN_PATH, 'text/html', renderSignInPage());
  serveText('/privacy', 'text/html', renderPrivacyPage(config));
  serveText('/terms', 'text/html', renderTermsPage(config));
  serveText('/delete-account', 'text/html', renderDeleteAccountPage(config));
  serveText('/static/pages.css', 'text/css', STYLESHEET);
  serveText('/static/sign-in.js', 'text/javascript', SIGN_IN_SCRIPT);

  for (const fileName of Object.values(FONT_FILE_BY_WEIGHT)) {
    server.get(`/static/${fileName}`, allowCallers('anyone'), (_request, reply) =>
      sendFile(reply, path.join(config.fontDirectory, fileName), {
        'content-type': 'font/ttf',
        'cache-control': PUBLIC_CACHE_CONTROL,
      }),
    );
  }
}
