import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { buildEnvironment } from '../../../test/server/serverProcess';
import { createTemporaryDirectory } from '../../../test/temporaryDirectory';
import { EnvironmentSchema } from './EnvironmentSchema';
import { loadSettings } from './loadSettings';

const EXAMPLE_VARIABLES = parseEnv(readFileSync('server/.env.example', 'utf8'));

function loadWith(overrides) {
  const environment = buildEnvironment({
    IMAGE_DIRECTORY: createTemporaryDirectory(),
    ...overrides,
  });
  return loadSettings(environment, '.');
}

function createFile(content: string) {
  const filePath = path.join(createTemporaryDirectory(), 'file');
  writeFileSync(filePath, content);
  return filePath;
}

test('.env.example lists every variable', () => {
  expect(Object.keys(EXAMPLE_VARIABLES).sort()).toEqual(
    Object.keys(EnvironmentSchema.entries).sort(),
  );
});

test('.env.example shows the defaults', () => {
  const required = buildEnvironment({ IMAGE_DIRECTORY: createTemporaryDirectory() });

  expect(loadSettings({ ...EXAMPLE_VARIABLES, ...required }, '.')).toEqual(
    loadSettings(required, '.'),
  );
});

test('every missing variable is named at once', () => {
  expect(() => loadWith({ DATABASE_URL: '', SMTP_URL: undefined })).toThrow(
    new Error('DATABASE_URL: required but not set\nSMTP_URL: required but not set'),
  );
});

test.each([
  ['DATABASE_URL', 'mysql://database.invalid/menus'],
  ['PUBLIC_URL', 'menu.example.com'],
  ['PUBLIC_URL', 'http://menu.example.com'],
  ['PUBLIC_URL', 'https://example.com/menu'],
  ['SIGNING_SECRET', 'x'.repeat(31)],
  ['MAIL_FROM', 'Menu <menu@example.com>'],
  ['PORT', '70000'],
  ['PORT', 'eighty'],
  ['LOG_LEVEL', 'loud'],
  ['TRUSTED_PROXIES', 'true'],
  ['APPLE_TEAM_ID', 'abc'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => loadWith({ [name]: value })).toThrow(new RegExp(`^${name}: `));
});

test.each(['DATABASE_URL', 'SMTP_URL', 'SIGNING_SECRET', 'OPERATOR_SECRET'])(
  'the error for %s does not quote its value',
  (name) => {
    expect(() => loadWith({ [name]: 'hunter2' })).toThrow(/^(?!.*hunter2)/s);
  },
);

test('a trailing slash is removed from PUBLIC_URL', () => {
  const { config } = loadWith({ PUBLIC_URL: 'https://Menu.example.com/' });

  expect(config.publicUrl).toBe('https://menu.example.com');
});

test('TRUSTED_PROXIES is a comma-separated list', () => {
  const { config } = loadWith({ TRUSTED_PROXIES: 'loopback, 10.0.0.0/8,192.0.2.1' });

  expect(config.trustedProxies).toEqual(['loopback', '10.0.0.0/8', '192.0.2.1']);
});

test('an IMAGE_DIRECTORY that is a file is refused', () => {
  expect(() => loadWith({ IMAGE_DIRECTORY: createFile('') })).toThrow(/^IMAGE_DIRECTORY: /);
});

test('an FCM_CREDENTIALS_FILE that is not a service account key is refused', () => {
  const filePath = createFile('{ "type": "authorized_user" }');

  expect(() => loadWith({ FCM_CREDENTIALS_FILE: filePath })).toThrow(/^FCM_CREDENTIALS_FILE: /);
});
