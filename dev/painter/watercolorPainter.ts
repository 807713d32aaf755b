import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import type { Painter } from '@/server/ai/visuals/painter';

const WORKER_PATH = path.join(__dirname, 'worker.ts');

/** Stands in for an image model. Each painting has its own worker thread, which exits when it is done. */
export const watercolorPainter: Painter = {
  isAiGenerated: false,
  async paintScene(scene) {
    const worker = new Worker(WORKER_PATH, { workerData: scene, execArgv: ['--require', 'tsx/cjs'] });
    const [image] = await once(worker, 'message');
    return image;
  },
};
