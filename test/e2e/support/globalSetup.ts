import path from 'node:path';

import { runExpoCli } from '@/dev/expoCli';

/** Set E2E_WEB_DIR to test an existing export of the dev entry without building one. */
export const WEB_DIRECTORY = path.resolve(process.env.E2E_WEB_DIR ?? '.cache/e2e-web');

export default function buildWebApp() {
  if (!process.env.E2E_WEB_DIR) runExpoCli(['export', '-p', 'web', '--output-dir', WEB_DIRECTORY, 'dev']);
}
