import { suggestActions } from '@/core/actions';
import { selectShorts } from '@/core/shorts';
import { getAnswerForPoints } from '@/test/core/scoreScales';
import { getButton, getText, openSignedIn } from '@/test/e2e/support/appActions';
import { auditScreen } from '@/test/e2e/support/auditScreen';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createNote } from '@/test/server/support/recordFixtures';
import { createAccount, seedResult } from '@/test/support/accounts';
import { getPack } from '@/test/support/packs';

test.describe('after fear is reported in Relationship check-up', () => {
  const copingPack = getPack('couple-coping');

  /** The newer result is an unflagged one of Coping as a couple. */
  async function seedCoupleResults(server: { url: string }) {
    const account = await createAccount(server, 'premium');
    await seedResult(account, 'relationship-check-up', {
      daysAgo: 2,
      getValue: (item) => getAnswerForPoints(item, item.support ? 4 : 5),
    });
    const copingResult = await seedResult(account, 'couple-coping');
    return { account, copingResult, unfilteredShorts: selectShorts(copingPack, copingResult, []) };
  }

  test('Area Review shows the support card', async ({ page, server }) => {
    const { account } = await seedCoupleResults(server);
    await openSignedIn(page, account, '/area/family_love');
    await expect(page.getByRole('region', { name: 'Support' })).toBeInViewport({ ratio: 1 });
    await auditScreen(page, 'area-support');
  });

  test('Area Review and Shorts omit another test’s confronting actions', async ({ page, server }) => {
    const { account, unfilteredShorts } = await seedCoupleResults(server);
    const expectedCount = unfilteredShorts.filter(({ confronts }) => !confronts).length;
    expect(expectedCount).toBeLessThan(unfilteredShorts.length);

    await openSignedIn(page, account, '/area/family_love');
    const copingGroup = page.getByRole('group', { name: copingPack.test.title });
    await expect(copingGroup).toContainText(`0 of ${expectedCount} read`);
    await copingGroup.getByRole('button').click();
    await expect(getText(page, `1 of ${expectedCount}`)).toBeVisible();
  });

  test('Plan and the action sheet omit another test’s confronting actions', async ({ page, server }) => {
    const { account, copingResult, unfilteredShorts } = await seedCoupleResults(server);
    const { template } = suggestActions(copingPack, copingResult, []).find(({ shortId }) =>
      unfilteredShorts.some(({ id, confronts }) => id === shortId && confronts),
    )!;
    const expectActionOmitted = async () => {
      await expect(getButton(page, /^Add to plan: /)).toHaveCount(4);
      await expect(getText(page, template.title)).toBeHidden();
    };

    await openSignedIn(page, account, '/plan');
    await expectActionOmitted();
    await page.goto(`/result/${copingResult.id}`);
    await getButton(page, 'Add actions to plan').click();
    await expectActionOmitted();
  });
});

test('a self-harm answer with a low total is never summarised by its reassuring band', async ({
  page,
  server,
}) => {
  const account = await createAccount(server, 'premium');
  await seedResult(account, 'depression', { getValue: ({ support }) => (support ? 1 : 0) });
  const reassuringLabel = 'Few signs of depression';

  await openSignedIn(page, account);
  await expect(getButton(page, /Latest result/)).toContainText('Depression indicators');
  await expect(getText(page, reassuringLabel)).toBeHidden();

  await getButton(page, 'Your gallery').click();
  const resultTile = getButton(page, /^Mental Wellbeing Depression indicators/);
  await expect(resultTile).not.toContainText(reassuringLabel);

  await resultTile.click();
  await expect(page.getByRole('heading', { name: 'Your safety comes first' })).toBeVisible();
  await expect(getButton(page, /^View full screen/)).not.toHaveAccessibleName(new RegExp(reassuringLabel));

  await getButton(page, /Why this scene\?$/).click();
  await expect(page.getByRole('dialog')).toContainText('What you said about safety');
  await expect(page.getByRole('dialog')).not.toContainText(reassuringLabel);
  await auditScreen(page, 'painting-why-safety');
});

test('a self-harm answer puts support above every note of its area, also an older one', async ({
  page,
  server,
}) => {
  const account = await createAccount(server, 'premium');
  await account.api({ method: 'PUT', url: '/notes', data: { notes: [createNote()] } });
  await seedResult(account, 'depression', { getValue: ({ support }) => (support ? 1 : 0) });
  const expectSupport = async (screenName: string) => {
    await expect(page.getByRole('region', { name: 'Support' })).toBeInViewport({ ratio: 1 });
    await expect(getText(page, /What you said about safety/)).toBeVisible();
    await auditScreen(page, screenName);
  };

  await openSignedIn(page, account, '/guide?area=mental');
  await expectSupport('guide-safety');
  await getButton(page, 'Saved notes').click();
  await expectSupport('guide-saved-safety');
  await getButton(page, /A note\./).click();
  await expectSupport('guide-note-safety');
});
