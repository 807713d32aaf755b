import { isDeepStrictEqual } from 'node:util';

import type { TestPack } from '@/core/schemas/content';

/** Ignores key order and undefined properties, which storage as JSON does not preserve. */
export function isJsonEqual(first: object, second: object): boolean {
  return isDeepStrictEqual(JSON.parse(JSON.stringify(first)), JSON.parse(JSON.stringify(second)));
}

/** The parts of a pack that decide what is asked, and which score and band the answers get. */
function getVersionedParts({ test, items, categories }: TestPack): object {
  const { scoringMethod, isCentred, answerOptions } = test;
  const scales = categories.map(({ id, minScore, maxScore, parts, poles, bands }) => [
    id,
    {
      minScore,
      maxScore,
      parts,
      poleLetters: poles?.map(({ letter }) => letter),
      bandEdges: bands.map((band) => [band.id, band.from]),
    },
  ]);
  return { scoringMethod, isCentred, answerOptions, items, scales: Object.fromEntries(scales) };
}

/** Describes why `pack` may not replace `publishedPack`, or returns undefined if it may. */
export function findVersionConflict(pack: TestPack, publishedPack: TestPack): string | undefined {
  const { id, version, revision } = pack.test;
  const published = publishedPack.test;
  if (revision < published.revision || version > published.version) return undefined;
  const needsNewVersion = !isJsonEqual(getVersionedParts(pack), getVersionedParts(publishedPack));
  if (version < published.version) {
    const requiredVersion = needsNewVersion ? published.version + 1 : published.version;
    return `test ${id}: version ${version} is below the published version ${published.version}. Set version to ${requiredVersion}.`;
  }
  if (!needsNewVersion) return undefined;
  return (
    `test ${id}: items or scoring changed, but version ${version} is already published. ` +
    `Set version to ${version + 1} and revision to at least ${published.revision + 1}.`
  );
}

/** `revision` is at most `publishedRevision`. If it is lower, the file may be an outdated copy. */
export function describeRevisionConflict(revision: number, publishedRevision: number): string {
  const requiredRevision = publishedRevision + 1;
  if (revision === publishedRevision) {
    return `content changed, but revision ${revision} is already published. Set revision to ${requiredRevision}.`;
  }
  return (
    `revision ${revision} is below the published revision ${publishedRevision}. ` +
    `Use the newer file, or set revision to ${requiredRevision} to replace it.`
  );
}
