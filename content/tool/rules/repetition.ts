import type { ContentBuild } from '@/content/build/buildContent';
import { findDuplicates } from '@/content/build/findDuplicates';
import { createProblem, type Located, type Problem } from '@/content/build/problems';
import { FORM_IDS, getPublishedItems } from '@/content/build/publishedForms';
import type { ItemSource, ShortSource } from '@/content/build/sourceSchemas';
import { getNormalizedWords, normalizeText } from '@/content/build/words';
import { formatFileName } from '@/content/tool/formatting';
import { getItemWording } from '@/content/tool/itemWording';
import { locateAllBands, locateItems, locateShorts } from '@/content/tool/rules/locateContent';

const RUN_LENGTH = 7;
const MAX_SHORTS_PER_RUN = 3;

function checkDuplicateItems(items: Located<ItemSource>[]): Problem[] {
  return findDuplicates(items, ({ value }) => getItemWording(value)).map(({ original, duplicate }) =>
    createProblem(
      duplicate,
      [],
      `This item is already in ${formatFileName(original.file)}. Write a different one.`,
    ),
  );
}

function checkCopiedItems(items: Located<ItemSource>[]): Problem[] {
  const publishedWordings = new Set(
    FORM_IDS.flatMap((form) => getPublishedItems({ form })).map(getItemWording),
  );
  return items
    .filter(({ value }) => publishedWordings.has(getItemWording(value)))
    .map((item) =>
      createProblem(item, [], 'This is the wording of a published item. Write one of your own.'),
    );
}

function checkDuplicateShorts(shorts: Located<ShortSource>[]): Problem[] {
  return findDuplicates(shorts, ({ value }) => normalizeText(value.body)).map(({ original, duplicate }) =>
    createProblem(
      duplicate,
      ['body'],
      `This Short repeats "${original.value.title}" in ${formatFileName(original.file)}. Write one for this band.`,
    ),
  );
}

function getWordRuns(text: string): Set<string> {
  const words = getNormalizedWords(text);
  return new Set(
    words.slice(RUN_LENGTH - 1).map((_, index) => words.slice(index, index + RUN_LENGTH).join(' ')),
  );
}

function checkSharedRuns(shorts: Located<ShortSource>[]): Problem[] {
  const shortsByRun = new Map<string, Located<ShortSource>[]>();
  for (const short of shorts) {
    for (const run of getWordRuns(short.value.body)) {
      const sharingShorts = shortsByRun.get(run);
      if (sharingShorts) sharingShorts.push(short);
      else shortsByRun.set(run, [short]);
    }
  }
  // A shared sentence holds many overlapping runs, so each Short is reported once.
  const problemsByShort = new Map<Located<ShortSource>, Problem>();
  for (const [run, sharingShorts] of shortsByRun) {
    if (sharingShorts.length <= MAX_SHORTS_PER_RUN) continue;
    const message = `The words "${run}" appear in ${sharingShorts.length} Shorts. Reword them until at most ${MAX_SHORTS_PER_RUN} remain.`;
    sharingShorts.forEach((short) => problemsByShort.set(short, createProblem(short, ['body'], message)));
  }
  return [...problemsByShort.values()];
}

export function checkRepetition(build: ContentBuild): Problem[] {
  const items = build.tests.filter(({ value }) => !value.officialWording).flatMap(locateItems);
  const shorts = locateAllBands(build).flatMap(locateShorts);
  return [
    ...checkDuplicateItems(items),
    ...checkCopiedItems(items),
    ...checkDuplicateShorts(shorts),
    ...checkSharedRuns(shorts),
  ];
}
