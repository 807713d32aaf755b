import { runPublish } from '@/content/tool/commands/publish';
import { readContent } from '@/server/content/publishedContent';
import { getDatabasePath, openDatabase } from '@/server/database/openDatabase';
import { createContentDirectory } from '@/test/content/contentDirectories';
import { createItems, createScale, createTest, type TestFixture } from '@/test/content/sourceFixtures';

const CHANGED_ITEMS = createItems(['calm', 'bold'], 4);

let dataDirectory: string;

function publishTests(...tests: TestFixture[]) {
  return runPublish(createContentDirectory(tests), { DATA_DIR: dataDirectory });
}

function readPublishedTests() {
  const database = openDatabase(getDatabasePath(dataDirectory));
  const { packs } = readContent(database);
  database.close();
  return packs.map((pack) => pack.test);
}

beforeEach(() => {
  dataDirectory = createContentDirectory([]);
  publishTests(createTest());
});

test('publishes an edit under a new revision', () => {
  publishTests(createTest({ title: 'Renamed', revision: 2 }));
  expect(readPublishedTests()).toMatchObject([{ title: 'Renamed', version: 1, revision: 2 }]);
});

test('publishes changed items under a new version', () => {
  publishTests(createTest({ items: CHANGED_ITEMS, version: 2, revision: 2 }));
  expect(readPublishedTests()).toMatchObject([{ itemCount: 8, version: 2 }]);
});

test('refuses changed items under the old version', () => {
  expect(() => publishTests(createTest({ items: CHANGED_ITEMS, revision: 2 }))).toThrow('Set version to 2');
});

test('refuses changed band edges under the old version', () => {
  const scales = [createScale('calm', [1, 2, 4]), createScale('bold')];
  expect(() => publishTests(createTest({ scales, revision: 2 }))).toThrow('Set version to 2');
});

test('publishes nothing when one edit keeps its old revision', () => {
  const newTest = createTest({ id: 'other', access: 'free', scales: [createScale('warm')] });
  expect(() => publishTests(createTest({ title: 'Renamed' }), newTest)).toThrow('Set revision to 2');
  expect(readPublishedTests()).toMatchObject([{ title: 'Sample' }]);
});

test('refuses an edit whose revision is below the published one, and names the revision to set', () => {
  publishTests(createTest({ revision: 5 }));
  expect(() => publishTests(createTest({ title: 'Renamed', revision: 2 }))).toThrow('set revision to 6');
});

test('publishes nothing that breaks an editorial rule', () => {
  expect(() => publishTests(createTest({ icon: 'kompass', revision: 2 }))).toThrow('no icon called');
  expect(readPublishedTests()).toMatchObject([{ revision: 1 }]);
});
