import { FORM_IDS, getPublishedItems, getPublishedScaleKeys } from '@/content/build/publishedForms';

test.each(FORM_IDS)('%s cycles through the facets in published order', (form) => {
  const items = getPublishedItems({ form });
  const expectedKeys = items.map((_, index) => `${'NEOAC'[index % 5]}${(Math.floor(index / 5) % 6) + 1}`);
  expect(items.map(({ scale }) => scale)).toEqual(expectedKeys);
});

test.each(FORM_IDS)('%s has only first-person sentences', (form) => {
  const texts = getPublishedItems({ form }).map(({ text }) => text);
  expect(texts.filter((text) => !/^I [a-z][^.']+\.$/.test(text))).toEqual([]);
});

test.each([
  ['ipip-neo-120', 120, 55],
  ['ipip-neo-300', 300, 148],
] as const)('%s has %i items, of which %i are reversed', (form, itemCount, reversedCount) => {
  const items = getPublishedItems({ form });
  expect([items.length, items.filter(({ reverse }) => reverse).length]).toEqual([itemCount, reversedCount]);
});

test('a selection of facets keeps the published relative order', () => {
  const items = getPublishedItems({ form: 'ipip-neo-300', scales: ['N4', 'E1', 'E3'] });
  expect(items.slice(0, 4).map(({ formIndex }) => formIndex + 1)).toEqual([2, 12, 16, 32]);
});

test('a whole form lists the domains before the facets', () => {
  expect(getPublishedScaleKeys({ form: 'ipip-neo-120' }).join(' ')).toMatch(
    /^N E O A C N1 N2 N3 N4 N5 N6 E1 .* C6$/,
  );
});
