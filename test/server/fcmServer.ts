import { generateKeyPairSync, randomUUID, verify } from 'node:crypto';
import { createServer, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import type { FcmSettings } from '../../server/src/push/fcmNotifier';
import { listenOnLoopback } from './listenOnLoopback';

const PROJECT_ID = 'test-project';
const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

interface FcmResponse {
  status: number;
  headers?: Record<string, string>;
  body: string;
}

interface FcmServer extends FcmSettings {
  /** The Message resources that were accepted. */
  messages: object[];
  /** The access tokens that are valid. */
  accessTokens: Set<string>;
  /** Each answers one send, in order, before sends are accepted again. */
  queuedResponses: FcmResponse[];
  stop(): void;
}

/** An error in the format that FCM documents. */
export function buildFcmError(code: number, status: string, errorCode?: string): FcmResponse {
  const detail = { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode };
  const error = { code, status, message: 'Failed', details: errorCode ? [detail] : undefined };
  return { status: code, body: JSON.stringify({ error }) };
}

/** A loopback mock of Google's OAuth token endpoint and of FCM's messages:send. */
export async function startFcmServer(): Promise<FcmServer> {
  const messages: object[] = [];
  const accessTokens = new Set<string>();
  const queuedResponses: FcmResponse[] = [];

  function issueToken(form: URLSearchParams): FcmResponse {
    if (!isValidAssertion(form.get('assertion') ?? '')) {
      return { status: 400, body: JSON.stringify({ error: 'invalid_grant' }) };
    }
    const token = { access_token: randomUUID(), token_type: 'Bearer', expires_in: 3600 };
    accessTokens.add(token.access_token);
    return { status: 200, body: JSON.stringify(token) };
  }

  function acceptMessage({ url, headers }: IncomingMessage, body: string): FcmResponse {
    if (url !== `/v1/projects/${PROJECT_ID}/messages:send`) {
      return buildFcmError(404, 'NOT_FOUND');
    }
    if (!accessTokens.has(headers.authorization?.slice('Bearer '.length) ?? '')) {
      return buildFcmError(401, 'UNAUTHENTICATED');
    }
    messages.push(JSON.parse(body).message);
    return { status: 200, body: JSON.stringify({ name: `projects/${PROJECT_ID}/messages/1` }) };
  }

  const server = createServer(async (request, response) => {
    const requestBody = await text(request);
    const { status, headers, body } =
      request.url === '/token'
        ? issueToken(new URLSearchParams(requestBody))
        : (queuedResponses.shift() ?? acceptMessage(request, requestBody));
    response.writeHead(status, { 'content-type': 'application/json', ...headers }).end(body);
  });
  const url = `http://${await listenOnLoopback(server)}`;
  const serviceAccount = {
    project_id: PROJECT_ID,
    client_email: 'sender@example.com',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    token_uri: `${url}/token`,
  };
  const stop = (): void => server.close().closeAllConnections();
  return { url, serviceAccount, messages, accessTokens, queuedResponses, stop };
}

function isValidAssertion(assertion: string): boolean {
  const [header, payload = '', signature = ''] = assertion.split('.');
  const signedData = Buffer.from(`${header}.${payload}`);
  const { scope } = JSON.parse(Buffer.from(payload, 'base64url').toString());
  return (
    scope === 'https://www.googleapis.com/auth/firebase.messaging' &&
    verify('sha256', signedData, publicKey, Buffer.from(signature, 'base64url'))
  );
}
