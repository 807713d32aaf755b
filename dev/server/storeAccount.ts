import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Router, text as parseTextBody } from 'express';

import { STORE_ACCOUNT_PATH } from '@/dev/storeAccountPath';
import { createCorsHandler } from '@/server/http/headers';
import type { Settings } from '@/server/settings';

/**
 * The store account of dev/app/localBilling.ts, which all devices share. It holds the latest receipt
 * outside the app and the database, so that it survives a reinstall and an account's deletion.
 */
export function createStoreAccountRouter(settings: Settings): Router {
  const receiptPath = path.join(settings.DATA_DIR, 'store-receipt.txt');
  const router = Router();
  router
    .route(STORE_ACCOUNT_PATH)
    .all(createCorsHandler(settings.ALLOWED_ORIGINS))
    .get((_request, response) => {
      response.type('text').send(existsSync(receiptPath) ? readFileSync(receiptPath) : '');
    })
    .put(parseTextBody(), (request, response) => {
      writeFileSync(receiptPath, request.body);
      response.status(204).end();
    });
  return router;
}
