import type * as z from 'zod';

import { ContentError, type FieldPath, type Located, type Problem } from '@/content/build/problems';

const TYPE_NAMES: Record<string, string> = {
  string: 'text in "double quotes"',
  number: 'a number, without quotes',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list, such as [a, b]',
  object: 'a group of named fields',
};

const FORMAT_NAMES: Record<string, string> = {
  regex: 'made of small letters, digits and hyphens, starting with a letter',
  url: 'a full address that starts with https://',
  date: 'a date written as year-month-day, such as 2027-01-08',
};

function describeSize(origin: string, bound: string): string {
  if (origin === 'array') return `has the wrong number of entries. Give it ${bound}.`;
  return origin === 'string' ? `must have ${bound} characters.` : `must be ${bound}.`;
}

/** Completes a sentence that starts with the field's name. */
function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined) return 'is missing. Add it, as docs/content-format.md shows.';
  if (issue.input === null || issue.input === '') {
    return issue.code === 'invalid_value'
      ? `is empty. Choose one of: ${issue.values.join(', ')}.`
      : 'is empty. Fill it in.';
  }
  switch (issue.code) {
    case 'invalid_type':
      return `must be ${TYPE_NAMES[issue.expected] ?? TYPE_NAMES.object}.`;
    case 'invalid_value':
      return `cannot be ${JSON.stringify(issue.input)}. Choose one of: ${issue.values.join(', ')}.`;
    case 'invalid_format':
      return `must be ${FORMAT_NAMES[issue.format]}.`;
    case 'too_small':
      if (issue.exact) return describeSize(issue.origin, `exactly ${issue.minimum}`);
      return describeSize(issue.origin, `${issue.inclusive ? 'at least' : 'more than'} ${issue.minimum}`);
    case 'too_big':
      return describeSize(issue.origin, `${issue.exact ? 'exactly' : 'at most'} ${issue.maximum}`);
    default:
      return undefined;
  }
}

function describeField(path: FieldPath): string {
  const key = path.at(-1);
  if (key === undefined) return 'The file';
  return typeof key === 'number'
    ? `Entry ${key + 1} of ${describeField(path.slice(0, -1))}`
    : `"${String(key)}"`;
}

function toProblems(file: string, issue: z.core.$ZodIssue): Problem[] {
  if (issue.code !== 'unrecognized_keys') {
    return [{ file, path: issue.path, message: `${describeField(issue.path)} ${issue.message}` }];
  }
  return issue.keys.map((key) => ({
    file,
    path: [...issue.path, key],
    message: `"${key}" is not a field that belongs here. Check its spelling and indentation, or remove it.`,
  }));
}

/** Throws a ContentError that holds every schema issue of `data`, worded for editors. */
export function validateSource<T>(file: string, schema: z.ZodType<T>, data: unknown): Located<T> {
  const result = schema.safeParse(data, { error: describeIssue });
  if (!result.success)
    throw new ContentError(result.error.issues.flatMap((issue) => toProblems(file, issue)));
  return { file, path: [], value: result.data };
}
