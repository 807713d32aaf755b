import type { Database } from 'better-sqlite3';

import type { Visual } from '@/core/schemas/records';
import type { TypeCode } from '@/core/typeCodes';
import { listTypePortraits } from '@/server/ai/publishedBands';
import { createImageModel } from '@/server/ai/visuals/imageModel';
import { composeTypeScene } from '@/server/ai/visuals/requestedScene';
import { createVisualStore } from '@/server/ai/visuals/visualStore';
import type { Settings } from '@/server/settings';

/** Paints each type's scene that is not stored yet, so an interrupted run can be repeated. */
export async function paintTypes(
  database: Database,
  settings: Settings,
  onStored: (typeCode: TypeCode, visual: Visual) => void,
): Promise<void> {
  if (!settings.imageModel) throw new Error('IMAGE_MODEL_URL must be set');
  const portraits = listTypePortraits(database);
  if (portraits.length === 0) throw new Error(`no type test is published in DATA_DIR ${settings.DATA_DIR}`);

  const painter = createImageModel(settings.imageModel);
  const store = createVisualStore(database, settings.DATA_DIR);
  for (const portrait of portraits) {
    onStored(portrait.code, await store.ensureVisual(composeTypeScene(portrait), painter));
  }
}
