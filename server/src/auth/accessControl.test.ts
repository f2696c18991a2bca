import { addCleanup } from '../../../test/cleanup';
import { createPairedFamily, signIn } from '../../../test/server/families';
import {
  buildPath,
  createPopulatedFamily,
  ROUTE_EXAMPLES,
  type PopulatedFamily,
  type RouteExample,
} from '../../../test/server/routeExamples';
import { sendRequest } from '../../../test/server/sendRequest';
import { startTestServer, type TestServer } from '../../../test/server/startTestServer';
import { createServer } from '../createServer';

const DEVICE_EXAMPLES = ROUTE_EXAMPLES.filter(({ caller }) => caller !== 'anyone');
const SHARED_ROUTES = ['GET /sync', 'GET /images/:id', 'PUT /push-token'];
const SINGLE_ROLE_EXAMPLES = DEVICE_EXAMPLES.filter(
  ({ method, route }) => !SHARED_ROUTES.includes(`${method} ${route}`),
);

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function sendExample(example: RouteExample, family: PopulatedFamily, accessToken?: string) {
  const body = example.buildBody?.(family);
  return sendRequest(server, example.method, buildPath(example, family), { accessToken, body });
}

describe.each(DEVICE_EXAMPLES)('$method $route for a $caller', (example) => {
  test('succeeds with a valid token', async () => {
    const family = await createPopulatedFamily(server);

    const response = await sendExample(example, family, family[example.caller].accessToken);

    expect(response.status).toBe(200);
  });

  test('is refused with no token', async () => {
    const response = await sendExample(example, await createPopulatedFamily(server));

    expect(response).toMatchObject({ status: 401, error: { code: 'token_invalid' } });
  });

  test('is refused once the device is revoked', async () => {
    const family = await createPopulatedFamily(server);
    const device = family[example.caller];
    await family.parent.revokeDevice(device.id);

    const response = await sendExample(example, family, device.accessToken);

    expect(response).toMatchObject({ status: 401, error: { code: 'device_revoked' } });
  });
});

test.each(SINGLE_ROLE_EXAMPLES)('$method $route refuses the other role', async (example) => {
  const family = await createPopulatedFamily(server);
  const otherDevice = example.caller === 'parent' ? family.child : family.parent;

  const response = await sendExample(example, family, otherDevice.accessToken);

  expect(response).toMatchObject({ status: 403, error: { code: 'role_forbidden' } });
});

describe.each(['/push', '/cleanup'])('POST %s', (path) => {
  test('is refused with no token', async () => {
    expect((await sendRequest(server, 'POST', path)).status).toBe(401);
  });

  test.each(['parent', 'child'])('is refused with the token of a %s', async (role) => {
    const { accessToken } = (await createPairedFamily(server))[role];

    expect((await sendRequest(server, 'POST', path, { accessToken })).status).toBe(401);
  });
});

test('a route that names no caller is denied', async () => {
  const { accessToken } = await signIn(server);
  const instance = await createServer(server);
  addCleanup(() => instance.close());
  instance.get('/undeclared', () => 'private');
  const url = await instance.listen({ host: '127.0.0.1', port: 0 });

  const response = await sendRequest({ url }, 'GET', '/undeclared', { accessToken });

  expect(response.error?.code).toBe('role_forbidden');
});
