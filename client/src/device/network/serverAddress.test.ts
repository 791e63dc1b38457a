function addressIn(build, setting) {
  jest.resetModules();
  globalThis.__DEV__ = build === 'development';
  process.env.EXPO_PUBLIC_SERVER_URL = setting;
  return require('./serverAddress').serverAddress;
}

afterEach(() => {
  globalThis.__DEV__ = true;
});

test.each(['', 'http://covid.example', 'covid.example', 'https://'])(
  'a release build refuses "%s"',
  setting => expect(() => addressIn('release', setting)).toThrow('EXPO_PUBLIC_SERVER_URL'),
);

test('a release build takes HTTPS, less its trailing slash', () => {
  expect(addressIn('release', 'https://covid.example/')).toBe('https://covid.example');
});

test('a development build takes plain HTTP', () => {
  expect(addressIn('development', 'http://covid.example:3000')).toBe('http://covid.example:3000');
});
