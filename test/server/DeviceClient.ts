import type { DeviceCredentials } from '@child-meal-menu/contracts/device';
import { AccessTokenResponseSchema } from '@child-meal-menu/contracts/session';
import { AcknowledgementSchema } from '@child-meal-menu/contracts/sync';
import { parseResponse, sendRequest, type TestResponse } from './sendRequest';

/** Calls the HTTP API as one device, without the app. */
export class DeviceClient {
  /** Assign another instance to move the device to it. */
  server: { url: string };
  readonly id: string;
  readonly credentials: DeviceCredentials;
  accessToken: string;

  constructor(server: { url: string }, credentials: DeviceCredentials, accessToken: string) {
    this.server = server;
    this.id = credentials.deviceId;
    this.credentials = credentials;
    this.accessToken = accessToken;
  }

  /** Renews an expired access token, as the app does. Other errors are returned. */
  async request(method: string, path: string, body?: unknown): Promise<TestResponse> {
    const sendOnce = (): Promise<TestResponse> =>
      sendRequest(this.server, method, path, { accessToken: this.accessToken, body });
    const response = await sendOnce();
    if (response.error?.code !== 'token_invalid') {
      return response;
    }
    await this.refreshToken();
    return sendOnce();
  }

  /** Throws unless the server acknowledges the write. */
  async write(method: string, path: string, body?: unknown): Promise<void> {
    parseResponse(AcknowledgementSchema, await this.request(method, path, body));
  }

  async refreshToken(): Promise<void> {
    const body = this.credentials;
    const response = await sendRequest(this.server, 'POST', '/session/refresh', { body });
    this.accessToken = parseResponse(AccessTokenResponseSchema, response).accessToken;
  }

  async registerPushToken(token = `push-token-${this.id}`): Promise<string> {
    await this.write('PUT', '/push-token', { token });
    return token;
  }
}
