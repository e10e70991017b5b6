import appConfig from './app.config';

const configWith = (env) => {
  jest.replaceProperty(process, 'env', env);
  return appConfig();
};

afterEach(() => jest.restoreAllMocks());

test('a release builds with an https address, or with none for the web', () => {
  const release = { NODE_ENV: 'production' };
  expect(configWith({ ...release, API_URL: 'https://gym.test' }).extra.apiUrl).toBe(
    'https://gym.test',
  );
  expect(configWith(release).extra.apiUrl).toBeUndefined();
});

test.each([{ NODE_ENV: 'production' }, { CONFIGURATION: 'Release' }])(
  'plain HTTP is refused under %j',
  (release) => {
    expect(() => configWith({ ...release, API_URL: 'http://gym.test' })).toThrow('needs an https');
  },
);

test('plain HTTP is allowed in development', () => {
  expect(configWith({ API_URL: 'http://gym.test' }).extra.apiUrl).toBe('http://gym.test');
});

test.each(['gym.test', 'https://', 'ftp://gym.test'])('%s is not an address', (API_URL) => {
  expect(() => configWith({ API_URL })).toThrow('API_URL must look like');
});

test('a blank APP_NAME keeps the default names', () => {
  expect(configWith({ APP_NAME: ' ' })).toMatchObject({
    name: 'Fitness Benchmark Tracker',
    ios: { infoPlist: { CFBundleDisplayName: 'Benchmark' } },
  });
});

test('an owner sets one identity and build number for both stores', () => {
  expect(configWith({ APP_ID: 'test.gym.app', BUILD_NUMBER: '7' })).toMatchObject({
    ios: { bundleIdentifier: 'test.gym.app', buildNumber: '7' },
    android: { package: 'test.gym.app', versionCode: 7 },
  });
});
