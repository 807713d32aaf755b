import { text } from 'node:stream/consumers';

import { paintTypes } from '@/server/ai/visuals/paintTypes';
import { publishContent } from '@/server/content/publishContent';
import { getDatabasePath, openDatabase } from '@/server/database/openDatabase';
import { readSettings } from '@/server/settings';
import { startAiApi, TYPE_REQUEST } from '@/test/server/ai/support/aiApi';
import { respondWithImage, respondWithJson, startModelServer } from '@/test/server/ai/support/modelServer';
import { createTemporaryDirectory } from '@/test/server/support/lifecycle';
import { spawnScript } from '@/test/server/support/serverProcess';
import { getPack } from '@/test/support/packs';

async function startApiWithoutPainter() {
  const api = await startAiApi({ services: { painter: undefined } });
  const model = await startModelServer(respondWithImage());
  const settings = readSettings({ DATA_DIR: api.dataDirectory, IMAGE_MODEL_URL: model.url });
  return { ...api, model, runPaintTypes: () => paintTypes(api.database, settings, () => {}) };
}

test('admin paint-types prints the address of each of the 16 paintings', async () => {
  const dataDirectory = createTemporaryDirectory();
  const database = openDatabase(getDatabasePath(dataDirectory));
  publishContent(database, { packs: [getPack('type')], articles: [] });
  database.close();
  const model = await startModelServer(respondWithImage());

  const { child, exited } = spawnScript(['admin', 'paint-types'], {
    DATA_DIR: dataDirectory,
    IMAGE_MODEL_URL: model.url,
  });
  expect((await text(child.stdout)).match(/^[A-Z]{4} \/visuals\/\w+\.webp$/gm)).toHaveLength(16);
  expect((await exited).exitCode).toBe(0);
});

test('admin paint-types names the missing setting', async () => {
  const { exited } = spawnScript(['admin', 'paint-types'], { DATA_DIR: createTemporaryDirectory() });
  expect(await exited).toEqual({ exitCode: 1, stderr: 'IMAGE_MODEL_URL must be set\n' });
});

test('a type painted ahead of time is served without a model', async () => {
  const { guest, runPaintTypes } = await startApiWithoutPainter();
  await runPaintTypes();
  expect(await guest.post('/ai/visual', TYPE_REQUEST)).toMatchObject({
    status: 200,
    body: { isAiGenerated: true },
  });
});

test('a run after a failure paints only the missing types', async () => {
  const { model, runPaintTypes } = await startApiWithoutPainter();
  model.handler.mockImplementationOnce(respondWithImage()).mockImplementationOnce(respondWithJson(500, {}));
  await expect(runPaintTypes()).rejects.toThrow('500');
  model.handler.mockClear();
  await runPaintTypes();
  expect(model.handler).toHaveBeenCalledTimes(15);
});
