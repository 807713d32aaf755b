import { publishContent } from '@/server/content/publishContent';
import { getButton, getText, openSignedIn } from '@/test/e2e/support/appActions';
import { auditScreen } from '@/test/e2e/support/auditScreen';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createAccount, seedResult } from '@/test/support/accounts';
import { getContent } from '@/test/support/packs';

const ARTICLE_CARD = /min read/;

test("Read leads with the person's type, and its article links to the test", async ({ page, server }) => {
  const account = await createAccount(server, 'premium');
  const { typeCode } = await seedResult(account, 'type');
  await openSignedIn(page, account, '/read');
  await expect(getButton(page, ARTICLE_CARD).first()).toContainText(typeCode!);
  await auditScreen(page, 'read');
  await getButton(page, ARTICLE_CARD).first().click();
  await auditScreen(page, 'article');
  await getButton(page, /questions/).click();
  const article = getContent().articles.find(({ typeCodes }) => typeCodes.includes(typeCode!))!;
  await expect(page).toHaveURL(`/test/${article.relatedTestId}`);
});

test('the sheet filters by type code', async ({ page }) => {
  await page.goto('/read');
  await getButton(page, 'Filter reading').click();
  await auditScreen(page, 'read-filter');
  await page.getByRole('radio', { name: 'ESTP' }).click();
  await expect(getButton(page, ARTICLE_CARD)).toHaveText([/ESTP/]);
});

test('offline with nothing cached, Read asks to connect', async ({ page, server }) => {
  server.setFailure({ kind: 'drop' });
  await page.goto('/read');
  await expect(getText(page, 'Connect to load reading')).toBeVisible();
  await auditScreen(page, 'read-offline');
});

test('loaded articles open offline', async ({ page, server }) => {
  const [article] = getContent().articles;
  await page.goto('/read');
  await expect(getButton(page, ARTICLE_CARD).first()).toBeVisible();
  server.setFailure({ kind: 'drop' });
  await page.goto(`/article/${article.id}`);
  await expect(page.getByRole('heading', { name: article.title })).toBeVisible();
});

test('only https links can be opened', async ({ page, server }) => {
  const body = '[secure](https://tarn.test) [plain](http://tarn.test) [phone](tel:123)';
  publishContent(server.database, {
    packs: [],
    articles: [{ ...getContent().articles[0], id: 'links', body }],
  });
  await page.goto('/article/links');
  await expect(page.getByRole('link')).toHaveText(['secure']);
});
