import type { Page, Route } from '@playwright/test';

import { pressDialogButton, readStorageText } from '@/test/e2e/support/accountActions';
import { getButton, getText, openSignedIn, selectOption } from '@/test/e2e/support/appActions';
import { auditScreen } from '@/test/e2e/support/auditScreen';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createAccount, seedResult } from '@/test/support/accounts';
import { startLocalServer } from '@/test/support/localServer';
import type { TestServer } from '@/test/support/testServer';

async function openGuide(page: Page, server: TestServer, tier: 'free' | 'premium' = 'free') {
  const account = await createAccount(server, tier);
  await seedResult(account, 'type');
  await seedResult(account, 'conflict-style', { daysAgo: 0.01 });
  await openSignedIn(page, account);
  await getButton(page, /^AI Guide/).click();
  await expect(page.getByLabel('Area: Social Wellbeing')).toBeVisible();
}

/** By keyboard, because the footer's buttons replace each other and the app ignores a tap that lands on the new one. */
function pressButton(page: Page, name: string) {
  return getButton(page, name).press('Enter');
}

async function generateNote(page: Page, buttonName = 'Generate') {
  const [response] = await Promise.all([page.waitForResponse('**/ai/note'), pressButton(page, buttonName)]);
  const { text } = await response.json();
  await expectNoteText(page, text);
  return text;
}

function expectNoteText(page: Page, text: string) {
  return expect(page.getByRole('article')).toHaveText(text, { useInnerText: true });
}

function listServerNotes(server: TestServer) {
  return server.database.prepare('SELECT text, is_saved, is_deleted FROM notes ORDER BY id').all();
}

test.describe('with an unreachable text model', () => {
  test.use({
    serverOptions: async ({ browserName: _browserName }, provide) => {
      const modelServer = await startLocalServer((request) => request.socket.destroy());
      await provide({ environment: { TEXT_MODEL_URL: modelServer.url } });
      await modelServer.close();
    },
  });

  test('acceptance 10: Generate shows the error and stores no note', async ({ page, server }) => {
    await openGuide(page, server);
    await pressButton(page, 'Generate');
    await expect(page.getByRole('alert')).toHaveText("Couldn't generate now, try again");
    await auditScreen(page, 'guide-failed');
    expect(await readStorageText(page)).not.toContain('/records/notes/');
    expect(listServerNotes(server)).toEqual([]);
  });
});

test.describe('with a text model', () => {
  const noteWriter = { isAiGenerated: true, writeNote: async () => 'Try a short walk after lunch.' };
  test.use({ serverOptions: { services: { noteWriter } } });

  test('the note is labelled as AI', async ({ page, server }) => {
    await openGuide(page, server);
    await generateNote(page);
    await expect(getText(page, 'Written by AI')).toBeVisible();
  });
});

test('a note that no model wrote is not labelled as AI', async ({ page, server }) => {
  await openGuide(page, server);
  await generateNote(page);
  await expect(getText(page, 'Written by AI')).toHaveCount(0);
  await auditScreen(page, 'guide-note');
});

test('the request holds exactly what the screen lists', async ({ page, server }) => {
  await openGuide(page, server);
  await auditScreen(page, 'guide');
  const listValues = (name: string) => page.getByRole('list', { name }).getByRole('listitem').allInnerTexts();
  const [request] = await Promise.all([page.waitForRequest('**/ai/note'), pressButton(page, 'Generate')]);
  expect(request.postDataJSON()).toEqual({
    area: 'social',
    bandLabels: await listValues('Result labels'),
    typeCode: (await listValues('Type'))[0],
  });
});

test('a new note comes into view on a scrolled screen', async ({ page, server }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openGuide(page, server);
  await getText(page, 'The Guide never sees your answers').scrollIntoViewIfNeeded();
  await generateNote(page);
  await expect(page.getByText('From your results', { exact: true })).toBeInViewport();
});

test('a note that arrives after leaving the Guide is kept, also over a restart', async ({ page, server }) => {
  await openGuide(page, server);
  const heldRoute = new Promise<Route>((resolve) => page.route('**/ai/note', resolve));
  await pressButton(page, 'Generate');
  await expect(getText(page, 'Writing your note…')).toBeVisible();
  await auditScreen(page, 'guide-pending');
  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  const [response] = await Promise.all([page.waitForResponse('**/ai/note'), (await heldRoute).continue()]);
  const { text } = await response.json();
  await expect(getText(page, 'Your Guide note is ready')).toBeVisible();
  await page.goto('/guide?area=social');
  await expectNoteText(page, text);
});

test('a free user’s second note opens the Paywall, which returns to the first note', async ({
  page,
  server,
}) => {
  await openGuide(page, server);
  const firstText = await generateNote(page);
  await pressButton(page, 'Regenerate');
  await expect(page.getByRole('heading', { name: 'More Guide notes' })).toBeVisible();
  await getButton(page, 'Buy Premium').click();
  await expectNoteText(page, firstText);
  await generateNote(page, 'Regenerate');
});

test('a 429 other than the daily limit does not open the Paywall', async ({ page, server }) => {
  await openGuide(page, server);
  server.setFailure({ kind: 'status', status: 429, code: 'rate_limited', path: '/ai/note' });
  await pressButton(page, 'Generate');
  await expect(page.getByRole('alert')).toHaveText("Couldn't generate now, try again");
  await expect(page).toHaveURL('/guide');
});

test('a saved note outlasts Regenerate and is readable offline', async ({ page, server }) => {
  await openGuide(page, server, 'premium');
  const savedText = await generateNote(page);
  await pressButton(page, 'Save');
  await expect(getText(page, 'Note saved')).toBeVisible();
  await generateNote(page, 'Regenerate');

  server.setFailure({ kind: 'drop' });
  await page.reload();
  await getButton(page, 'Saved notes').click();
  await auditScreen(page, 'guide-saved');
  await getButton(page, /^Social Wellbeing/).click();
  await expectNoteText(page, savedText);
  await auditScreen(page, 'guide-saved-note');
});

test('a deleted note leaves no text on the device or the server', async ({ page, server }) => {
  await openGuide(page, server);
  const text = await generateNote(page);
  await pressButton(page, 'Save');
  await expect.poll(() => listServerNotes(server)).toContainEqual({ text, is_saved: 1, is_deleted: 0 });

  await getButton(page, 'Saved notes').click();
  await getButton(page, /^Social Wellbeing/).click();
  await getButton(page, 'Delete note').click();
  await pressDialogButton(page, 'Delete');
  await expect(getText(page, 'No saved notes yet')).toBeVisible();
  await auditScreen(page, 'guide-saved-empty');
  await expect
    .poll(() => listServerNotes(server))
    .toEqual([
      { text: '', is_saved: 1, is_deleted: 1 },
      { text: '', is_saved: 0, is_deleted: 1 },
    ]);
  expect(await readStorageText(page)).not.toContain(text.slice(0, 40));
});

test('a flagged result shows the support card above the note', async ({ page, server }) => {
  const account = await createAccount(server);
  await seedResult(account, 'anxiety', { getValue: () => 3 });
  await openSignedIn(page, account, '/area/mental');
  await getButton(page, /^AI Guide/).click();
  await generateNote(page);
  const supportBox = await getButton(page, /988/).boundingBox();
  const noteBox = await page.getByRole('article').boundingBox();
  expect(supportBox!.y).toBeLessThan(noteBox!.y);
  await auditScreen(page, 'guide-support');
});

test('an area with no result suggests its free test', async ({ page, server }) => {
  await openGuide(page, server);
  await selectOption(page, 'Area', 'Career Wellbeing');
  await expect(getButton(page, 'Generate')).toHaveCount(0);
  await auditScreen(page, 'guide-no-results');
  await getButton(page, /^Burn-out/).click();
  await expect(getButton(page, 'Start')).toBeVisible();
});
