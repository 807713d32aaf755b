/** The keys and list indexes that lead to a value in a file. */
export type FieldPath = PropertyKey[];

export interface SourceLocation {
  file: string;
  path: FieldPath;
}

export interface Located<T> extends SourceLocation {
  value: T;
}

export interface Problem extends SourceLocation {
  /** For editors: what is wrong, then how to mend it. */
  message: string;
  /** 1-based. Set where `path` cannot locate the problem, as for a syntax error. */
  line?: number;
}

export class ContentError extends Error {
  readonly problems: Problem[];

  constructor(problems: Problem[]) {
    super(problems.map(summarizeProblem).join('\n'));
    this.name = 'ContentError';
    this.problems = problems;
  }
}

function summarizeProblem({ file, line, path, message }: Problem): string {
  return [file, line ?? path.join('.'), message].filter(Boolean).join(': ');
}

export function createProblem(parent: SourceLocation, path: FieldPath, message: string): Problem {
  return { file: parent.file, path: [...parent.path, ...path], message };
}

export function createFileError(file: string, message: string): ContentError {
  return new ContentError([{ file, path: [], message }]);
}

/** Returns no problem when `isValid`, and otherwise one. */
export function reportUnless(
  isValid: boolean,
  parent: SourceLocation,
  path: FieldPath,
  message: string,
): Problem[] {
  return isValid ? [] : [createProblem(parent, path, message)];
}

export function assertNoProblems(problems: Problem[]): void {
  if (problems.length > 0) throw new ContentError(problems);
}

/** Maps every input, so that one input's ContentError does not hide those of the others. */
export function mapCollectingProblems<Input, Output>(
  inputs: Input[],
  transform: (input: Input) => Output,
): { values: Output[]; problems: Problem[] } {
  const values: Output[] = [];
  const errors: ContentError[] = [];
  for (const input of inputs) {
    try {
      values.push(transform(input));
    } catch (error) {
      if (!(error instanceof ContentError)) throw error;
      errors.push(error);
    }
  }
  return { values, problems: errors.flatMap(({ problems }) => problems) };
}

/** Locates each entry of the list that `parent` holds in `field`. */
export function locateEntries<T>(parent: SourceLocation, field: string, entries: T[]): Located<T>[] {
  return entries.map((value, index) => ({ file: parent.file, path: [...parent.path, field, index], value }));
}
