import { listAndroidErrors, listIosErrors } from './releaseSettings';

function buildInputs({ serverHost = 'menu.example.com', environment = {} } = {}) {
  return {
    appSettings: { version: '1.2.0', buildNumber: 7, serverHost },
    environment: {
      ANDROID_KEYSTORE_PATH: '/keys/upload.keystore',
      ANDROID_KEYSTORE_PASSWORD: 'password',
      ANDROID_KEY_ALIAS: 'upload',
      ANDROID_KEY_PASSWORD: 'password',
      CURRENT_PROJECT_VERSION: '7',
      MARKETING_VERSION: '1.2.0',
      SERVER_HOST: serverHost,
      ...environment,
    },
    hasFile: () => true,
  };
}

test('complete settings have no errors', () => {
  expect([...listAndroidErrors(buildInputs()), ...listIosErrors(buildInputs())]).toEqual([]);
});

test.each(['', 'localhost', '192.0.2.1', 'https://menu.example.com', 'menu.example.com:8443'])(
  'serverHost "%s" is rejected',
  (serverHost) => {
    expect(listIosErrors(buildInputs({ serverHost }))).toEqual([
      expect.stringContaining(`received "${serverHost}"`),
    ]);
  },
);

test('an Android release needs a keystore', () => {
  const inputs = buildInputs({ environment: { ANDROID_KEYSTORE_PATH: undefined } });

  expect(listAndroidErrors(inputs)).toEqual([
    'ANDROID_KEYSTORE_PATH must be set to sign a release build',
  ]);
});

test("a release needs Firebase's configuration file", () => {
  expect(listAndroidErrors({ ...buildInputs(), hasFile: () => false })).toEqual([
    'android/app/google-services.json is missing: download it from the Firebase console',
  ]);
});

test('an iOS release is rejected if serverHost changed after pod install', () => {
  const inputs = buildInputs({ environment: { SERVER_HOST: 'old.example.com' } });

  expect(listIosErrors(inputs)).toEqual(['SERVER_HOST differs from app.json: run pod install']);
});
