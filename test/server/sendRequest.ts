import { ErrorResponseSchema, type ErrorResponse } from '@child-meal-menu/contracts/errors';
import * as v from 'valibot';

export interface RequestOptions {
  accessToken?: string;
  /** A Buffer is sent as it is. Any other value is sent as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

export interface TestResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for any other content type. */
  body: unknown;
  error: ErrorResponse['error'] | undefined;
}

export async function sendRequest(
  server: { url: string },
  method: string,
  path: string,
  { accessToken, body, headers }: RequestOptions = {},
): Promise<TestResponse> {
  const isBinary = Buffer.isBuffer(body);
  const contentType = isBinary ? 'application/octet-stream' : 'application/json';
  const response = await fetch(`${server.url}${path}`, {
    method,
    headers: {
      ...(accessToken !== undefined && { authorization: `Bearer ${accessToken}` }),
      ...(body !== undefined && { 'content-type': contentType }),
      ...headers,
    },
    body: isBinary ? new Uint8Array(body) : JSON.stringify(body),
  });
  const content = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  const responseBody: unknown = isJson ? JSON.parse(content.toString()) : content;
  return {
    status: response.status,
    headers: response.headers,
    body: responseBody,
    error: response.ok ? undefined : v.parse(ErrorResponseSchema, responseBody).error,
  };
}

/** Throws unless response is a success that matches schema. The message starts with the error code. */
export function parseResponse<Schema extends v.GenericSchema>(
  schema: Schema,
  response: TestResponse,
): v.InferOutput<Schema> {
  if (response.error) {
    throw new Error(`${response.error.code}: ${response.error.message}`);
  }
  return v.parse(schema, response.body);
}
