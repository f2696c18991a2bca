import { createFakeNetwork } from './fakeNetwork';

function createNetwork() {
  const realFetch = jest.fn(async () => new Response('{}'));
  const network = createFakeNetwork({ serverUrl: 'http://127.0.0.1', fetch: realFetch });
  const sendRequest = (path, signal = new AbortController().signal) =>
    network.transport.fetch(`http://127.0.0.1${path}`, { method: 'GET', headers: {}, signal });
  return { network, realFetch, sendRequest };
}

test('an offline request fails without reaching the server', async () => {
  const { network, realFetch, sendRequest } = createNetwork();

  network.setOffline(true);

  await expect(sendRequest('/sync')).rejects.toThrow('Network request failed');
  expect(realFetch).not.toHaveBeenCalled();
});

test('dropResponse fails a request that reached the server', async () => {
  const { network, realFetch, sendRequest } = createNetwork();

  network.addFault({ effect: 'dropResponse' });

  await expect(sendRequest('/sync')).rejects.toThrow('Network request failed');
  expect(realFetch).toHaveBeenCalledTimes(1);
});

test('a fault affects only the first requestCount requests that match pathPattern', async () => {
  const { network, sendRequest } = createNetwork();
  network.addFault({ effect: 'serverError', pathPattern: /^\/sync/, requestCount: 1 });

  const responses = await Promise.all(
    ['/health', '/sync', '/sync'].map((path) => sendRequest(path)),
  );

  expect(responses.map(({ status }) => status)).toEqual([200, 500, 200]);
});

test('a held request rejects when its signal aborts', async () => {
  const { network, sendRequest } = createNetwork();
  network.addFault({ effect: 'holdRequest' });
  const controller = new AbortController();
  const response = sendRequest('/sync', controller.signal);

  controller.abort();

  await expect(response).rejects.toThrow('Network request failed');
});

test('removing a fault releases the request that it holds', async () => {
  const { network, sendRequest } = createNetwork();
  const removeFault = network.addFault({ effect: 'holdRequest' });
  const response = sendRequest('/sync');

  removeFault();

  expect((await response).status).toBe(200);
});
