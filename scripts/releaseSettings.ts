export interface ReleaseInputs {
  appSettings: { version: string; buildNumber: number; serverHost: string };
  environment: Record<string, string | undefined>;
  hasFile(path: string): boolean;
}

const HOST_NAME_PATTERN = /^([a-z0-9-]+\.)+[a-z][a-z0-9-]+$/;
const ANDROID_SIGNING_VARIABLES = [
  'ANDROID_KEYSTORE_PATH',
  'ANDROID_KEYSTORE_PASSWORD',
  'ANDROID_KEY_ALIAS',
  'ANDROID_KEY_PASSWORD',
];

export function listAndroidErrors(inputs: ReleaseInputs): string[] {
  const unsetNames = ANDROID_SIGNING_VARIABLES.filter((name) => !inputs.environment[name]);
  return [
    ...listSharedErrors(inputs, 'android/app/google-services.json'),
    ...unsetNames.map((name) => `${name} must be set to sign a release build`),
  ];
}

/** Xcode passes its build settings in the environment. pod install copies them from app.json. */
export function listIosErrors(inputs: ReleaseInputs): string[] {
  const { appSettings, environment } = inputs;
  const staleSettings = Object.entries({
    CURRENT_PROJECT_VERSION: String(appSettings.buildNumber),
    MARKETING_VERSION: appSettings.version,
    SERVER_HOST: appSettings.serverHost,
  }).filter(([name, expected]) => (environment[name] ?? '') !== expected);
  return [
    ...listSharedErrors(inputs, 'ios/GoogleService-Info.plist'),
    ...staleSettings.map(([name]) => `${name} differs from app.json: run pod install`),
  ];
}

function listSharedErrors({ appSettings, hasFile }: ReleaseInputs, firebasePath: string): string[] {
  const errors = [];
  if (!HOST_NAME_PATTERN.test(appSettings.serverHost)) {
    errors.push(
      `serverHost in app.json must be a lower-case host name with no scheme, port or path, received "${appSettings.serverHost}"`,
    );
  }
  if (!hasFile(firebasePath)) {
    errors.push(`${firebasePath} is missing: download it from the Firebase console`);
  }
  return errors;
}
