import { ANSWER_VALUES } from '@/core/answerScales';
import type { Category, TestPack } from '@/core/schemas/content';
import { getKeyedItems, scoreAnswers } from '@/core/scoring';
import { getContent } from '@/test/support/packs';

/** The index of the lowest or highest band of `category` that unflagged answers reach. */
function getUnflaggedBandIndex(pack: TestPack, category: Category, extreme: 'lowest' | 'highest') {
  const keyedItems = getKeyedItems(pack, category.id);
  const values = pack.items.map((item) => {
    const unflaggedValues = ANSWER_VALUES[item.scale].filter(
      (value) => !item.support?.answers.includes(value),
    );
    const isReversed = keyedItems.some((keyedItem) => keyedItem.item === item && keyedItem.isReversed);
    return isReversed === (extreme === 'lowest')
      ? Math.max(...unflaggedValues)
      : Math.min(...unflaggedValues);
  });
  const score = scoreAnswers(pack, values).scores.find(({ categoryId }) => categoryId === category.id);
  return category.bands.findIndex(({ id }) => id === score?.bandId);
}

function listBandsRequiringFlaggedAnswer(pack: TestPack) {
  return pack.categories.flatMap((category) => [
    ...category.bands.slice(0, getUnflaggedBandIndex(pack, category, 'lowest')),
    ...category.bands.slice(getUnflaggedBandIndex(pack, category, 'highest') + 1),
  ]);
}

// An AI request carries band labels only, so the server learns of a flagged answer through its band.
test('every band that requires a flagged answer has a support topic', () => {
  const bands = getContent()
    .packs.filter(({ items }) => items.some(({ support }) => support))
    .flatMap(listBandsRequiringFlaggedAnswer);
  expect(bands).not.toHaveLength(0);
  expect(bands.filter(({ support }) => !support).map(({ label }) => label)).toEqual([]);
});
