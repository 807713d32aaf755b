import type { Database } from 'better-sqlite3';
import type { Request, RequestHandler, Response } from 'express';
import type * as z from 'zod';

import { LAST_CHANGE_HEADER } from '@/core/protocol';
import { assertUserExists } from '@/server/accounts/users';
import type { AppContext } from '@/server/context';
import { requireUserId } from '@/server/http/authentication';
import { forEachInField } from '@/server/http/fieldPaths';
import { parseInput, parseLargeBody } from '@/server/http/requestParsing';
import { getLatestSequence } from '@/server/records/changes';
import { assertWithinRowLimit, type LimitedTable } from '@/server/records/rowLimits';

interface WriteRoute<Body> {
  schema: z.ZodType<Body>;
  /** Asynchronous work that must end before the transaction begins. */
  prepare?: (userId: string, body: Body) => Promise<void>;
  /** Its return value is the response, or else 204. */
  write: (userId: string, body: Body, params: Request['params']) => object | void;
}

/** Authenticates, validates the body and commits the route's `write`. */
export function createWriteHandlers<Body>(
  { database, commitWrite }: AppContext,
  { schema, prepare, write }: WriteRoute<Body>,
): RequestHandler[] {
  async function handleWrite(request: Request, response: Response): Promise<void> {
    const userId = requireUserId(request);
    const body = parseInput(schema, request.body);
    await prepare?.(userId, body);
    const { responseBody, sequence } = await commitWrite(() => {
      assertUserExists(database, userId);
      const responseBody = write(userId, body, request.params);
      return { responseBody, sequence: getLatestSequence(database, userId) };
    });
    response.setHeader(LAST_CHANGE_HEADER, sequence);
    if (responseBody) response.json(responseBody);
    else response.status(204).end();
  }
  return [parseLargeBody, handleWrite];
}

interface BatchRoute<Field extends string, Entry> extends Omit<WriteRoute<Record<Field, Entry[]>>, 'write'> {
  field: Field;
  saveEntry: (database: Database, userId: string, entry: Entry) => void;
  limitedTable?: LimitedTable;
}

/** Handles a body whose `field` is an array of independent records, which may add rows to `limitedTable`. */
export function createBatchHandlers<Field extends string, Entry>(
  context: AppContext,
  { schema, prepare, field, saveEntry, limitedTable }: BatchRoute<Field, Entry>,
): RequestHandler[] {
  const { database } = context;
  return createWriteHandlers(context, {
    schema,
    prepare,
    write: (userId, body) => {
      forEachInField(field, body[field], (entry) => saveEntry(database, userId, entry));
      if (limitedTable) assertWithinRowLimit(database, userId, limitedTable);
    },
  });
}
