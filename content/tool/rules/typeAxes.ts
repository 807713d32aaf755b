import type { ContentBuild } from '@/content/build/buildContent';
import { type Problem, reportUnless, type SourceLocation } from '@/content/build/problems';
import type { Category, Item } from '@/core/schemas/content';

const AXIS_BAND_IDS = [
  'clear-second',
  'moderate-second',
  'close-second',
  'balanced',
  'close-first',
  'moderate-first',
  'clear-first',
];

function checkAxis({ bands, poles }: Category, items: Item[], source: SourceLocation): Problem[] {
  if (!poles) return [];
  const [firstCount, secondCount] = poles.map(
    ({ letter }) => items.filter(({ pole }) => pole === letter).length,
  );
  const balancedBand = bands.find(({ id }) => id === 'balanced');
  return [
    reportUnless(
      firstCount === secondCount,
      source,
      ['poles'],
      `${poles[0].letter} has ${firstCount} items and ${poles[1].letter} has ${secondCount}. Give both poles the same number.`,
    ),
    reportUnless(
      bands.map(({ id }) => id).join() === AXIS_BAND_IDS.join(),
      source,
      ['bands'],
      `Give this axis these bands, in this order: ${AXIS_BAND_IDS.join(', ')}.`,
    ),
    reportUnless(
      !balancedBand || (balancedBand.from === 0 && balancedBand.to === 1),
      source,
      ['bands'],
      'Only an exact tie is balanced. Start the balanced band from 0 and the next from 1.',
    ),
  ].flat();
}

export function checkTypeAxes({ compiledTests }: ContentBuild): Problem[] {
  return compiledTests.flatMap(({ pack, categories }) =>
    pack.categories.flatMap((category, index) => checkAxis(category, pack.items, categories[index].source)),
  );
}
