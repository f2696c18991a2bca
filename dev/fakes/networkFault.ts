import type { HttpRequest, HttpResponse } from '../../app/services/Network';

export interface NetworkFault {
  /**
   * dropRequest, serverError and captivePortal: the server does not receive the request.
   * dropResponse: the server handles the request, and the client gets a network error.
   * holdRequest and holdResponse: the message is delayed until the fault is removed.
   */
  effect:
    | 'dropRequest'
    | 'dropResponse'
    | 'holdRequest'
    | 'holdResponse'
    | 'serverError'
    | 'captivePortal';
  /** The default matches every method. */
  method?: HttpRequest['method'];
  /** Matched against the path and query. The default matches every request. */
  pathPattern?: RegExp;
  /** The number of requests to affect. The default is unlimited. */
  requestCount?: number;
}

export function createNetworkError(): Error {
  return new TypeError('Network request failed');
}

/** Calls sendRequest, or not, as effect requires. removal resolves when the fault is removed. */
export async function applyFault(
  effect: NetworkFault['effect'],
  removal: Promise<void>,
  sendRequest: () => Promise<HttpResponse>,
): Promise<HttpResponse> {
  switch (effect) {
    case 'dropRequest':
      throw createNetworkError();
    case 'dropResponse':
      await sendRequest();
      throw createNetworkError();
    case 'holdRequest':
      await removal;
      return sendRequest();
    case 'holdResponse': {
      const response = await sendRequest();
      await removal;
      return response;
    }
    case 'serverError': {
      const error = { code: 'internal_error', message: 'Injected serverError fault' };
      return createResponse(500, 'application/json', JSON.stringify({ error }));
    }
    case 'captivePortal':
      return createResponse(200, 'text/html', '<h1>Sign in to Wi-Fi</h1>');
  }
}

function createResponse(status: number, contentType: string, body: string): HttpResponse {
  return new Response(body, { status, headers: { 'content-type': contentType } });
}
