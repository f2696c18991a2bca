import { ErrorResponseSchema } from '@child-meal-menu/contracts/errors';
import * as v from 'valibot';
import type { HttpRequest, HttpResponse } from '../services/Network';
import type { Services } from '../services/Services';
import { ApiError, NetworkError } from './errors';

const REQUEST_TIMEOUT_MS = 10_000;
export const TRANSFER_TIMEOUT_MS = 60_000;

export interface ApiRequest {
  method: HttpRequest['method'];
  path: string;
  /** A Uint8Array is sent as it is, and any other object as JSON. */
  body?: object;
  accessToken?: string;
  timeoutMs?: number;
}

/** Requests reject with ApiError or NetworkError. */
export interface HttpClient {
  requestJson<Output>(
    request: ApiRequest,
    schema: v.GenericSchema<unknown, Output>,
  ): Promise<Output>;
  requestImage(request: ApiRequest): Promise<Uint8Array>;
  /** Rejects the pending requests and all later ones. */
  close(): void;
}

export function createHttpClient({ transport, clock }: Services): HttpClient {
  const pendingControllers = new Set<AbortController>();
  let isClosed = false;

  async function sendRequest<Output>(
    request: ApiRequest,
    readBody: (response: HttpResponse) => Promise<Output>,
  ): Promise<Output> {
    const description = `${request.method} ${request.path}`;
    if (isClosed) throw new NetworkError(`${description} was not sent: the client is closed`);
    const controller = new AbortController();
    const timeoutMs = request.timeoutMs ?? REQUEST_TIMEOUT_MS;
    const cancelTimeout = clock.setTimeout(() => controller.abort(), timeoutMs);
    pendingControllers.add(controller);
    try {
      const url = transport.serverUrl + request.path;
      const response = await transport.fetch(url, encodeRequest(request, controller.signal));
      if (response.status >= 400) throw await readApiError(response);
      const output = await readBody(response);
      return output;
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new NetworkError(`${description} received no valid response`, { cause: error });
    } finally {
      cancelTimeout();
      pendingControllers.delete(controller);
    }
  }

  return {
    requestJson: (request, schema) =>
      sendRequest(request, (response) => readJson(response, schema)),
    requestImage: (request) => sendRequest(request, readImage),
    close() {
      isClosed = true;
      pendingControllers.forEach((controller) => controller.abort());
    },
  };
}

function encodeRequest(
  { method, body, accessToken }: ApiRequest,
  signal: AbortSignal,
): HttpRequest {
  const headers: Record<string, string> = {};
  if (accessToken) headers.authorization = `Bearer ${accessToken}`;
  if (!body) return { method, headers, signal };
  const isBinary = ArrayBuffer.isView(body);
  headers['content-type'] = isBinary ? 'application/octet-stream' : 'application/json';
  return { method, headers, signal, body: isBinary ? (body as Uint8Array) : JSON.stringify(body) };
}

async function readJson<Output>(
  response: HttpResponse,
  schema: v.GenericSchema<unknown, Output>,
): Promise<Output> {
  return v.parse(schema, JSON.parse(await response.text()));
}

async function readApiError(response: HttpResponse): Promise<ApiError> {
  const { error } = await readJson(response, ErrorResponseSchema);
  return new ApiError(error.code, error.message);
}

async function readImage(response: HttpResponse): Promise<Uint8Array> {
  const contentType = response.headers.get('content-type');
  if (!contentType?.startsWith('image/')) {
    throw new Error(`content-type must be an image type, received ${contentType}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}
