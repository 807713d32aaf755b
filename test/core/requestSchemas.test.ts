import * as z from 'zod';

import * as account from '@/core/schemas/account';
import { aiRequestSchema } from '@/core/schemas/ai';
import { purchaseSchema } from '@/core/schemas/billing';
import { attemptSchema, attemptWithAnswersSchema } from '@/core/schemas/records';
import * as sync from '@/core/schemas/sync';

const RESPONSE_SCHEMA_NAMES = ['sessionSchema', 'pullResponseSchema'];
const REQUEST_SCHEMAS = Object.entries({
  ...account,
  ...sync,
  aiRequestSchema,
  attemptWithAnswersSchema,
  purchaseSchema,
}).filter(([name]) => !RESPONSE_SCHEMA_NAMES.includes(name));

const UNBOUNDED_QUANTIFIER = /[+*]|,}/;

function isBoundedPattern(pattern = '') {
  return pattern.startsWith('^') && pattern.endsWith('$') && !UNBOUNDED_QUANTIFIER.test(pattern);
}

/** The paths of the strings with no maximum length in a JSON Schema. */
function listUnboundedStrings(node: any, path = ''): string[] {
  if (typeof node !== 'object') return [];
  if (node.type === 'string')
    return node.maxLength || node.enum || isBoundedPattern(node.pattern) ? [] : [path];
  return Object.entries(node).flatMap(([key, child]) => listUnboundedStrings(child, `${path}/${key}`));
}

test.each(REQUEST_SCHEMAS)('every string in %s has a maximum length', (_name, schema) => {
  expect(listUnboundedStrings(z.toJSONSchema(schema, { io: 'input' }))).toEqual([]);
});

test.each([
  [9, true],
  [10, false],
])('a date-time with %i fractional digits has validity %s', (digitCount, isValid) => {
  const dateTime = `2025-01-01T00:00:00.${'0'.repeat(digitCount)}Z`;
  expect(attemptSchema.shape.startedAt.safeParse(dateTime).success).toBe(isValid);
});
