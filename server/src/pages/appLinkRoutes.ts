import { SIGN_IN_PATH } from '@child-meal-menu/contracts/session';
import type { FastifyInstance } from 'fastify';
import { allowCallers } from '../auth/accessControl';
import type { ServerContext } from '../ServerContext';

const APP_ID = 'com.childmealmenu';

/** Serves the files that let iOS and Android open the sign-in link in the app. */
export function registerAppLinkRoutes(server: FastifyInstance, { config }: ServerContext): void {
  const { appleTeamId, androidCertificateFingerprints } = config;

  if (appleTeamId) {
    server.get('/.well-known/apple-app-site-association', allowCallers('anyone'), () => ({
      applinks: {
        details: [{ appIDs: [`${appleTeamId}.${APP_ID}`], components: [{ '/': SIGN_IN_PATH }] }],
      },
    }));
  }

  if (androidCertificateFingerprints.length > 0) {
    server.get('/.well-known/assetlinks.json', allowCallers('anyone'), () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: androidCertificateFingerprints,
        },
      },
    ]);
  }
}
