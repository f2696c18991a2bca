import { sendRequest } from '../../../test/server/sendRequest';
import { startTestServer, type TestServer } from '../../../test/server/startTestServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({
    config: {
      operatorName: '<b>Jo</b> & Co',
      appleTeamId: 'ABCDE12345',
      androidCertificateFingerprints: ['AB:CD'],
    },
  });
});
afterAll(() => server.stop());

async function getPage(path: string) {
  return String((await sendRequest(server, 'GET', path)).body);
}

test.each(['/sign-in', '/privacy', '/terms', '/delete-account', '/static/pages.css'])(
  'every path that %s refers to is served',
  async (path) => {
    const paths = (await getPage(path)).match(/(?<=href="|src="|url\()\/[^")]+/g);

    const responses = await Promise.all(paths.map((target) => sendRequest(server, 'GET', target)));

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
  },
);

test.each(['/privacy', '/terms', '/delete-account'])('%s links to support', async (path) => {
  expect(await getPage(path)).toContain('href="mailto:support@example.com"');
});

test.each(['/privacy', '/terms'])('%s shows the name of the operator as text', async (path) => {
  expect(await getPage(path)).toContain('&lt;b&gt;Jo&lt;/b&gt; &amp; Co');
});

test('the sign-in page may load nothing from another origin', async () => {
  const { headers } = await sendRequest(server, 'GET', '/sign-in');

  expect(headers.get('content-security-policy')).toContain("default-src 'self'");
});

test('iOS is told to open only the sign-in link in the app', async () => {
  const { body } = await sendRequest(server, 'GET', '/.well-known/apple-app-site-association');

  expect(body).toEqual({
    applinks: {
      details: [{ appIDs: ['ABCDE12345.com.childmealmenu'], components: [{ '/': '/sign-in' }] }],
    },
  });
});

test('Android is given the package name and its certificates', async () => {
  const { body } = await sendRequest(server, 'GET', '/.well-known/assetlinks.json');

  expect(body).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.childmealmenu',
        sha256_cert_fingerprints: ['AB:CD'],
      },
    },
  ]);
});
