import * as z from 'zod';

import type { Located } from '@/content/build/problems';
import { parseYaml } from '@/content/build/sourceFiles';
import { itemSourceSchema, testSourceSchema } from '@/content/build/sourceSchemas';
import { validateSource } from '@/content/build/validateSource';

/** Only the fields that an import needs, so that it also works on a test that is still being written. */
const testDraftSchema = z.object({
  ...testSourceSchema.pick({ version: true, revision: true }).shape,
  items: z.array(itemSourceSchema),
  scales: z.array(z.object({ key: z.string(), name: z.string() })).min(1),
});

export type TestDraft = z.infer<typeof testDraftSchema>;

export function parseTestDraft(file: string, text: string): Located<TestDraft> {
  return validateSource(file, testDraftSchema, parseYaml(file, text));
}
