import { ApiError } from '@/server/http/ApiError';

/** Prefixes the `field` of an ApiError that `action` throws with `parentField`. */
export function runInField<T>(parentField: string, action: () => T): T {
  try {
    return action();
  } catch (error) {
    if (!(error instanceof ApiError) || error.field === undefined) throw error;
    throw new ApiError(error.code, error.message, `${parentField}.${error.field}`);
  }
}

/** An error's `field` becomes a path such as "goals.2.stamp". */
export function forEachInField<T>(arrayField: string, elements: T[], action: (element: T) => void): void {
  elements.forEach((element, index) => runInField(`${arrayField}.${index}`, () => action(element)));
}
