import { parentPort, workerData } from 'node:worker_threads';

import { paintScene } from '@/dev/painter/paintScene';

// A rejection reaches the parent thread as the worker's `error` event.
void paintScene(workerData).then((image) => parentPort?.postMessage(image));
