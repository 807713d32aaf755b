import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { MINUTE_MS } from '@/server/durations';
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

async function startReset() {
  const api = await startApi();
  const user = await api.registerUser(EMAIL);
  await requestReset(api);
  return { api, user, code: extractCode(api.sentMail[0].text) };
}

async function submitWrongCodes(api: Api, code: string, tryCount: number) {
  const wrongCode = code === '00000000' ? '11111111' : '00000000';
  for (let index = 0; index < tryCount; index += 1) await confirmReset(api, wrongCode);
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

test('a code works after four wrong tries', async () => {
  const { api, code } = await startReset();
  await submitWrongCodes(api, code, 4);
  expect((await confirmReset(api, code)).status).toBe(200);
});

test('a code is void after five wrong tries', async () => {
  const { api, code } = await startReset();
  await submitWrongCodes(api, code, 5);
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
