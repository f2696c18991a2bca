import { JWT } from 'google-auth-library';
import * as v from 'valibot';
import { createFcmMessage } from './fcmMessage';
import { parseFcmResponse } from './fcmResponse';
import type { Notifier, PushMessage, PushResult } from './Notifier';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const TIMEOUT_MS = 10_000;

/** The fields used from a service account's JSON key file. */
export const ServiceAccountSchema = v.object({
  project_id: v.string(),
  client_email: v.string(),
  private_key: v.pipe(v.string(), v.includes('PRIVATE KEY')),
  token_uri: v.pipe(v.string(), v.url()),
});

export interface FcmSettings {
  url: string;
  serviceAccount: v.InferOutput<typeof ServiceAccountSchema>;
}

/** Sends to iOS and Android through FCM's HTTP v1 API, with no credentials but serviceAccount. */
export function createFcmNotifier({ url, serviceAccount }: FcmSettings): Notifier {
  const sendUrl = `${url}/v1/projects/${serviceAccount.project_id}/messages:send`;
  let authClient = createAuthClient(serviceAccount);

  async function sendPush(message: PushMessage): Promise<PushResult> {
    const { token: accessToken } = await authClient.getAccessToken();
    const response = await fetch(sendUrl, {
      method: 'POST',
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
      body: JSON.stringify({ message: createFcmMessage(message) }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (response.status === 401) {
      // The client would otherwise reuse the rejected access token until it expires.
      authClient = createAuthClient(serviceAccount);
    }
    return parseFcmResponse(response);
  }

  return { sendPush };
}

function createAuthClient(serviceAccount: FcmSettings['serviceAccount']): JWT {
  return new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: [OAUTH_SCOPE],
    transporterOptions: {
      timeout: TIMEOUT_MS,
      // The library's token URL is a constant, so the key file's token_uri is applied here.
      fetchImplementation: (_url, options) => fetch(serviceAccount.token_uri, options),
      // Node's fetch does not use the proxy agent that the library would load.
      noProxy: [/./],
    },
  });
}
