import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { MINUTE_MS } from '@/server/durations';
import { RATE_LIMITS } from '@/server/http/rateLimits';
import { createServices } from '@/server/services';
import { readSettings } from '@/server/settings';
import { PASSWORD } from '@/test/server/support/apiClient';
import { expectError } from '@/test/server/support/expectError';
import { advanceClock, type Api, closeAfterTest, startApi } from '@/test/server/support/lifecycle';

const EMAIL = 'person@example.test';
const NEW_PASSWORD = 'a new password';

const extractCode = (mailText: string) => mailText.match(/code is (\d{8})/)![1];
const requestReset = (api: Api, email = EMAIL) => api.guest.post('/auth/password-reset', { email });
const confirmReset = (api: Api, code: string, email = EMAIL) =>
  api.guest.post('/auth/password-reset/confirm', { email, code, password: NEW_PASSWORD });

/** The headers of a request from another IP address than the owner's. */
const createProxyHeaders = (addressIndex: number) => ({ 'x-forwarded-for': `192.0.2.${addressIndex}` });

async function startReset() {
  const api = await startApi({ rateLimits: RATE_LIMITS, environment: { TRUSTED_PROXY_COUNT: '1' } });
  const user = await api.registerUser(EMAIL);
  await requestReset(api);
  return { api, user, code: extractCode(api.sentMail[0].text) };
}

async function requestResets(api: Api, requestCount: number, headers: Record<string, string>) {
  for (let index = 0; index < requestCount; index += 1) {
    await api.guest.post('/auth/password-reset', { email: EMAIL }, headers);
  }
}

async function submitWrongCodes(api: Api, code: string, tryCount: number, headers?: Record<string, string>) {
  const body = { email: EMAIL, code: code === '00000000' ? '11111111' : '00000000', password: NEW_PASSWORD };
  for (let index = 0; index < tryCount; index += 1) {
    await api.guest.post('/auth/password-reset/confirm', body, headers);
  }
}

async function startSmtpServer() {
  const inbox = new EventEmitter();
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, acknowledge) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      const message = await text(stream);
      acknowledge();
      inbox.emit('mail', { recipients, message });
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  closeAfterTest({ close: () => new Promise<void>((resolve) => smtpServer.close(resolve)) });
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    firstMail: once(inbox, 'mail'),
  };
}

test('the code is delivered through an SMTP server', async () => {
  const smtpServer = await startSmtpServer();
  const { mailer } = createServices(
    readSettings({ SMTP_URL: smtpServer.url, MAIL_FROM: 'Tarn <hello@example.test>' }),
  );
  const api = await startApi({ services: { mailer } });
  await api.registerUser(EMAIL);

  await requestReset(api);

  const [{ recipients, message }] = await smtpServer.firstMail;
  expect(recipients).toEqual([EMAIL]);
  expect(message).toContain('From: Tarn <hello@example.test>');
  expect((await confirmReset(api, extractCode(message))).body.user.email).toBe(EMAIL);
});

test('a reset replaces the password', async () => {
  const { api, code } = await startReset();
  await confirmReset(api, code);
  expect((await api.guest.post('/auth/login', { email: EMAIL, password: NEW_PASSWORD })).status).toBe(200);
  expectError(
    await api.guest.post('/auth/login', { email: EMAIL, password: PASSWORD }),
    'invalid_credentials',
  );
});

test('a reset revokes earlier sessions', async () => {
  const { api, user, code } = await startReset();
  await confirmReset(api, code);
  expectError(await user.get('/account'), 'session_expired');
});

test('a code works once', async () => {
  const { api, code } = await startReset();
  await confirmReset(api, code);
  expectError(await confirmReset(api, code), 'invalid_reset_code');
});

test('a code expires after 15 minutes', async () => {
  const { api, code } = await startReset();
  advanceClock(16 * MINUTE_MS);
  expectError(await confirmReset(api, code), 'invalid_reset_code');
});

test('a new code voids the previous one', async () => {
  const { api, code } = await startReset();
  await requestReset(api);
  expectError(await confirmReset(api, code), 'invalid_reset_code');
});

test("a code does not reset another account's password", async () => {
  const { api, code } = await startReset();
  const otherUser = await api.registerUser();
  expectError(await confirmReset(api, code, otherUser.email), 'invalid_reset_code');
});

test('an unknown address gets 204 and no mail', async () => {
  const api = await startApi();
  expect((await requestReset(api)).status).toBe(204);
  expect(api.sentMail).toEqual([]);
});

test('a failed delivery is logged and not revealed', async () => {
  const api = await startApi({
    services: { mailer: { sendMail: () => Promise.reject(new Error('refused')) } },
  });
  await api.registerUser(EMAIL);
  expect((await requestReset(api)).status).toBe(204);
  expect(api.logLines.join()).toContain('password reset mail failed');
});

describe('wrong codes', () => {
  test('an IP address may try again after four', async () => {
    const { api, code } = await startReset();
    await submitWrongCodes(api, code, 4);
    expect((await confirmReset(api, code)).status).toBe(200);
  });

  test('an IP address is refused after five, even with the right code', async () => {
    const { api, code } = await startReset();
    await submitWrongCodes(api, code, 5);
    expectError(await confirmReset(api, code), 'rate_limited');
  });

  test("those of another IP address do not block the owner's code", async () => {
    const { api, code } = await startReset();
    await submitWrongCodes(api, code, 51, createProxyHeaders(0));
    expect((await confirmReset(api, code)).status).toBe(200);
  });

  test('every IP address is refused after 50 for one e-mail address', async () => {
    const { api, code } = await startReset();
    for (let index = 0; index < 10; index += 1)
      await submitWrongCodes(api, code, 5, createProxyHeaders(index));
    expectError(await confirmReset(api, code), 'rate_limited');
  });
});

describe('reset requests', () => {
  test("those of another IP address do not block the owner's", async () => {
    const { api } = await startReset();
    await requestResets(api, 21, createProxyHeaders(0));
    expect((await requestReset(api)).status).toBe(204);
  });

  test('an e-mail address gets at most 20 mails an hour from all IP addresses', async () => {
    const { api } = await startReset();
    for (let index = 0; index < 5; index += 1) await requestResets(api, 5, createProxyHeaders(index));
    expect(api.sentMail).toHaveLength(20);
  });
});
