import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { buildFood, buildMenu, buildSection } from '../../../test/builders';
import { createFamily } from '../../../test/server/families';
import { readServerState } from '../../../test/server/readServerState';
import {
  buildPath,
  createPopulatedFamily,
  ROUTE_EXAMPLES,
  type RouteExample,
} from '../../../test/server/routeExamples';
import { sendRequest } from '../../../test/server/sendRequest';
import { startTestServer, type TestServer } from '../../../test/server/startTestServer';

const SEED = 7;
const JSON_EXAMPLES = ROUTE_EXAMPLES.filter(
  ({ route, buildBody }) => buildBody && route !== '/images/:id',
);
const ID_EXAMPLES = ROUTE_EXAMPLES.filter(({ getId }) => getId);
const WRITE_EXAMPLES = ROUTE_EXAMPLES.filter(
  ({ method, route }) => method !== 'GET' && route !== '/images/:id',
);

/** Values that no field of any request accepts. */
const invalidValue = fc.oneof(
  fc.integer({ max: -2000 }),
  fc.double({ min: 1e15, noDefaultInfinity: true, noNaN: true }),
  fc.nat().map((integer) => integer + 0.5),
  fc.string().map((text) => `${text}\0`),
  fc.string().map((text) => `${text}\ud800`),
  fc.integer({ min: 4097, max: 200_000 }).map((length) => 'x'.repeat(length)),
);

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function prepareRequest(example: RouteExample) {
  const family = await createPopulatedFamily(server);
  const validBody = example.buildBody?.(family);
  const sendBody = (body: unknown, path = buildPath(example, family)) =>
    sendRequest(server, example.method, path, {
      accessToken: family[example.caller]?.accessToken,
      headers:
        body === undefined || body === family.photo ? {} : { 'content-type': 'application/json' },
      body,
    });
  return { validBody, sendBody };
}

/** Returns the dot path of every value nested in value. */
function listFields(value: unknown, prefix = ''): string[] {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return entries.flatMap(([key, child]) => [
    prefix + key,
    ...listFields(child, `${prefix}${key}.`),
  ]);
}

function replaceField(body: unknown, field: string, value: unknown) {
  const copy = structuredClone(body);
  const keys = field.split('.');
  const owner = keys.slice(0, -1).reduce((object, key) => object[key], copy);
  owner[keys.at(-1)] = value;
  return copy;
}

async function assertWithoutChanges(property, numRuns: number) {
  const stateBefore = await readServerState(server);
  await fc.assert(property, { seed: SEED, numRuns });
  expect(await readServerState(server)).toEqual(stateBefore);
}

describe.each(JSON_EXAMPLES)('$method $route for $caller', (example) => {
  test('an invalid value is refused with the name of its field', async () => {
    const { validBody, sendBody } = await prepareRequest(example);
    const fields = listFields(validBody);

    const property = fc.asyncProperty(
      fc.constantFrom(...fields),
      invalidValue,
      async (field, value) => {
        const response = await sendBody(replaceField(validBody, field, value));
        expect(response).toMatchObject({ status: 400, error: { code: 'invalid_request', field } });
      },
    );

    await assertWithoutChanges(property, 10 + 3 * fields.length);
  });

  test('a body that is not the expected JSON object is refused', async () => {
    const { validBody, sendBody } = await prepareRequest(example);
    const json = JSON.stringify(validBody);
    const truncatedJson = fc.nat(json.length - 1).map((length) => json.slice(0, length));
    const malformedBody = fc.oneof(fc.json(), fc.uint8Array(), truncatedJson);

    const property = fc.asyncProperty(malformedBody, async (content) => {
      const { error } = await sendBody(Buffer.from(content));
      expect(error).toMatchObject({ code: 'invalid_request', field: expect.any(String) });
    });

    await assertWithoutChanges(property, 20);
  });

  test('no JSON value or omission in any field causes a server error', async () => {
    const { validBody, sendBody } = await prepareRequest(example);
    const fields = listFields(validBody);
    const anyValue = fc.option(fc.jsonValue(), { nil: undefined });

    const property = fc.asyncProperty(
      fc.constantFrom(...fields),
      anyValue,
      async (field, value) => {
        expect((await sendBody(replaceField(validBody, field, value))).status).toBeLessThan(500);
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: 10 + 2 * fields.length });
  });
});

test.each(WRITE_EXAMPLES)('$method $route for $caller refuses over 256 KB', async (example) => {
  const { validBody, sendBody } = await prepareRequest(example);

  const property = fc.asyncProperty(fc.integer({ min: 262_144, max: 500_000 }), async (length) => {
    const response = await sendBody({ ...validBody, padding: 'x'.repeat(length) });
    expect(response).toMatchObject({ status: 413, error: { code: 'request_too_large' } });
  });

  await assertWithoutChanges(property, 3);
});

test.each(ID_EXAMPLES)('$method $route for $caller refuses a malformed id', async (example) => {
  const { validBody, sendBody } = await prepareRequest(example);
  const malformedId = fc.oneof(
    fc.string({ unit: 'grapheme' }).map((text) => `x${encodeURIComponent(text)}`),
    fc.constantFrom('%', '%00', '..%2Fx', 'x'.repeat(500)),
  );

  const property = fc.asyncProperty(malformedId, async (id) => {
    const { error } = await sendBody(validBody, example.route.replace(':id', id));
    expect(error).toMatchObject({
      code: 'invalid_request',
      field: expect.stringMatching(/^(id|url)$/),
    });
  });

  await assertWithoutChanges(property, 20);
});

const buildFoods = (count: number) =>
  Array.from({ length: count }, () => buildFood({ id: randomUUID() }));

test.each([
  ['menu.title', { title: 'x'.repeat(41) }],
  ['menu.mealDate', { mealDate: '2027-02-30' }],
  ['menu.sections', { sections: [] }],
  ['menu.sections', { sections: Array.from({ length: 7 }, () => buildSection()) }],
  ['menu.sections.0.foods', { sections: [buildSection({ foods: [] })] }],
  ['menu.sections.0.foods', { sections: [buildSection({ foods: buildFoods(13) })] }],
  ['menu.sections.0.pickLimit', { sections: [buildSection({ pickLimit: 6 })] }],
])('a menu just outside a limit of %s is refused', async (field, overrides) => {
  const { parent } = await createFamily(server);

  await expect(parent.sendMenu(buildMenu(overrides))).rejects.toThrow(`invalid_request: ${field}:`);
});

test('an unknown route is not_found', async () => {
  expect((await sendRequest(server, 'POST', '/unknown')).error?.code).toBe('not_found');
});
