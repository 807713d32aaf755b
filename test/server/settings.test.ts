import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createServices } from '@/server/services';
import { readSettings } from '@/server/settings';
import { createCertificateChain, generateSigningKeys } from '@/test/server/support/appleCertificates';
import { createTemporaryDirectory } from '@/test/server/support/lifecycle';

function writeTemporaryFile(contents: string | Buffer) {
  const filePath = path.join(createTemporaryDirectory(), 'file');
  writeFileSync(filePath, contents);
  return filePath;
}

test('by default the server listens on loopback and trusts no proxy or other origin', () => {
  expect(readSettings({})).toMatchObject({
    PORT: 3000,
    HOST: '127.0.0.1',
    TRUSTED_PROXY_COUNT: 0,
    ALLOWED_ORIGINS: [],
  });
});

test('an empty variable counts as unset', () => {
  expect(readSettings({ PORT: '', SMTP_URL: '' })).toEqual(readSettings({}));
});

test('origins are normalized to the form that browsers send', () => {
  const settings = readSettings({ ALLOWED_ORIGINS: 'https://App.example.test/, http://localhost:8081' });
  expect(settings.ALLOWED_ORIGINS).toEqual(['https://app.example.test', 'http://localhost:8081']);
});

test.each([
  ['PORT', 'eighty'],
  ['ALLOWED_ORIGINS', '*'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['SMTP_URL', 'https://mail.example.test'],
  ['APP_STORE_KEY_FILE', __filename],
  ['GOOGLE_PLAY_SERVICE_ACCOUNT_FILE', 'missing.json'],
])('an invalid %s is named in the error', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(`Invalid setting ${name}:`);
});

test('a partly configured feature names its missing variables', () => {
  expect(() => readSettings({ GOOGLE_PLAY_PACKAGE_NAME: 'app.tarn.test' })).toThrow(
    'Invalid setting GOOGLE_PLAY_PRODUCT_IDS: must be set',
  );
});

test('complete settings create both stores and both identity providers', () => {
  const { privateKey } = generateSigningKeys();
  const serviceAccount = { client_email: 'server@example.test', private_key: privateKey };
  const settings = readSettings({
    GOOGLE_SIGN_IN_CLIENT_IDS: 'web-client,ios-client',
    APPLE_SIGN_IN_CLIENT_ID: 'app.tarn.test',
    APPLE_SIGN_IN_TEAM_ID: 'team',
    APPLE_SIGN_IN_KEY_ID: 'key',
    APPLE_SIGN_IN_KEY_FILE: writeTemporaryFile(privateKey),
    APP_STORE_BUNDLE_ID: 'app.tarn.test',
    APP_STORE_APP_ID: '123',
    APP_STORE_PRODUCT_IDS: 'monthly,yearly',
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'key',
    APP_STORE_KEY_FILE: writeTemporaryFile(privateKey),
    APP_STORE_ROOT_CERTIFICATE_FILES: writeTemporaryFile(createCertificateChain().rootCertificate),
    GOOGLE_PLAY_PACKAGE_NAME: 'app.tarn.test',
    GOOGLE_PLAY_PRODUCT_IDS: 'monthly,yearly',
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: writeTemporaryFile(JSON.stringify(serviceAccount)),
  });
  const bothPlatforms = { apple: expect.anything(), google: expect.anything() };
  expect(createServices(settings)).toMatchObject({ identityProviders: bothPlatforms, stores: bothPlatforms });
});
