import { sortNewestFirst } from '@/core/results';
import { composeScene } from '@/core/scene/composeScene';
import type { Scene } from '@/core/scene/scene';
import type { AiRequest } from '@/core/schemas/ai';
import type { Result } from '@/core/schemas/records';

/** Keeps a long history from using up the server's hourly job limit. Older results are painted when opened. */
export const BACKGROUND_PAINTING_COUNT = 10;

export type ShareCaption = Pick<Result, 'testTitle' | 'headline' | 'typeCode'>;

export function getResultScene({ areaId, typeCode, sceneCues }: Result): Scene {
  return composeScene({ area: areaId, typeCode, cues: sceneCues });
}

/** A type's cues are portrait traits, which the server does not accept as band labels. */
export function createPaintingRequest({ areaId, typeCode, scores, sceneCues }: Result): AiRequest {
  return typeCode
    ? { area: areaId, bandLabels: scores.map(({ band }) => band), typeCode }
    : { area: areaId, bandLabels: sceneCues.map(({ label }) => label) };
}

/** The recent results that have no painting yet, newest first. */
export function listUnpaintedResults(results: Result[]): Result[] {
  return sortNewestFirst(results)
    .slice(0, BACKGROUND_PAINTING_COUNT)
    .filter(({ visualUrl }) => visualUrl === undefined);
}

/** Undefined for a mental test or a flagged result, where even the test's title is sensitive. */
export function getShareCaption(result: Result): ShareCaption | undefined {
  const { areaId, supportFlags, testTitle, headline, typeCode } = result;
  return areaId === 'mental' || supportFlags.length > 0 ? undefined : { testTitle, headline, typeCode };
}
