import type { DeviceCredentials } from '@child-meal-menu/contracts/device';
import { AccessTokenResponseSchema } from '@child-meal-menu/contracts/session';
import { AcknowledgementSchema } from '@child-meal-menu/contracts/sync';
import type { Services } from '../services/Services';
import { hasErrorCode } from './errors';
import { createHttpClient, type ApiRequest, type HttpClient } from './httpClient';

/** An HttpClient that authenticates as one device and renews its access token. */
export interface ApiClient extends HttpClient {
  /** Sends a write that returns no data. */
  requestAcknowledgement(request: ApiRequest): Promise<void>;
  getAccessToken(): Promise<string>;
}

export async function requestAccessToken(
  http: HttpClient,
  credentials: DeviceCredentials,
): Promise<string> {
  const request: ApiRequest = { method: 'POST', path: '/session/refresh', body: credentials };
  return (await http.requestJson(request, AccessTokenResponseSchema)).accessToken;
}

export function createApiClient(
  services: Services,
  credentials: DeviceCredentials,
  onRevoked: () => Promise<void>,
): ApiClient {
  const http = createHttpClient(services);
  let currentToken: Promise<string> | null = null;

  async function refreshAccessToken(): Promise<string> {
    try {
      return await requestAccessToken(http, credentials);
    } catch (error) {
      currentToken = null;
      throw error;
    }
  }

  function getAccessToken(): Promise<string> {
    currentToken ??= refreshAccessToken();
    return currentToken;
  }

  async function sendWithToken<Output>(send: (token: string) => Promise<Output>): Promise<Output> {
    const usedToken = getAccessToken();
    try {
      return await send(await usedToken);
    } catch (error) {
      if (!hasErrorCode(error, 'token_invalid')) throw error;
      // A concurrent request may have renewed the token already.
      if (currentToken === usedToken) currentToken = null;
      return send(await getAccessToken());
    }
  }

  async function sendAsDevice<Output>(send: (token: string) => Promise<Output>): Promise<Output> {
    try {
      return await sendWithToken(send);
    } catch (error) {
      if (hasErrorCode(error, 'device_revoked')) await onRevoked();
      throw error;
    }
  }

  const requestJson: HttpClient['requestJson'] = (request, schema) =>
    sendAsDevice((accessToken) => http.requestJson({ ...request, accessToken }, schema));

  return {
    ...http,
    getAccessToken,
    requestJson,
    requestImage: (request) =>
      sendAsDevice((accessToken) => http.requestImage({ ...request, accessToken })),
    async requestAcknowledgement(request) {
      await requestJson(request, AcknowledgementSchema);
    },
  };
}
