import { randomBytes } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Database } from 'better-sqlite3';

import { getSceneKey, type Scene } from '@/core/scene/scene';
import type { Visual } from '@/core/schemas/records';
import { encodeVisual } from '@/server/ai/visuals/encodeVisual';
import type { Painter } from '@/server/ai/visuals/painter';
import { getStatement } from '@/server/database/statements';

export const VISUALS_PATH = '/visuals';

/** Files are never changed or deleted, because results, including those of guests, point to them. */
export interface VisualStore {
  directory: string;
  findVisual(scene: Scene, isAiGenerated: boolean): Visual | undefined;
  /** Paints and stores the scene, unless it is stored already. */
  ensureVisual(scene: Scene, painter: Painter): Promise<Visual>;
}

function toVisual(fileName: string, isAiGenerated: boolean): Visual {
  return { visualUrl: `${VISUALS_PATH}/${fileName}`, isAiGenerated };
}

export function createVisualStore(database: Database, dataDirectory: string): VisualStore {
  const directory = path.resolve(dataDirectory, 'visuals');
  mkdirSync(directory, { recursive: true });

  function findVisual(scene: Scene, isAiGenerated: boolean): Visual | undefined {
    const row = getStatement<{ file_name: string }>(
      database,
      'SELECT file_name FROM visuals WHERE scene_key = ? AND is_ai_generated = ?',
    ).get(getSceneKey(scene), Number(isAiGenerated));
    return row && toVisual(row.file_name, isAiGenerated);
  }

  async function ensureVisual(scene: Scene, painter: Painter): Promise<Visual> {
    const storedVisual = findVisual(scene, painter.isAiGenerated);
    if (storedVisual) return storedVisual;

    const image = await encodeVisual(await painter.paintScene(scene));
    const fileName = `${randomBytes(16).toString('hex')}.webp`;
    // The file is durable before the row makes its address known.
    await writeFile(path.join(directory, fileName), image, { flush: true });
    getStatement(
      database,
      'INSERT OR REPLACE INTO visuals (scene_key, is_ai_generated, file_name) VALUES (?, ?, ?)',
    ).run(getSceneKey(scene), Number(painter.isAiGenerated), fileName);
    return toVisual(fileName, painter.isAiGenerated);
  }

  return { directory, findVisual, ensureVisual };
}
