import { type Located, locateEntries, type Problem, reportUnless } from '@/content/build/problems';
import type { ItemSource, ScaleSource, TestSource } from '@/content/build/sourceSchemas';
import { TYPE_CODES } from '@/core/typeCodes';

const AXIS_KEYS = ['EI', 'SN', 'TF', 'JP'];

function checkAxis(axis: Located<ScaleSource>): Problem[] {
  const { key, poles = [] } = axis.value;
  const letters = poles.map(({ letter }) => letter).join('');
  return reportUnless(
    letters === key,
    axis,
    ['poles'],
    `Give this scale two "poles" whose letters spell ${key}.`,
  );
}

function checkAxisItem(item: Located<ItemSource>): Problem[] {
  const { scale, pole, reverse } = item.value;
  return [
    reportUnless(
      pole !== undefined && scale.includes(pole),
      item,
      ['pole'],
      `Set this item's "pole" to ${[...scale].join(' or ')}.`,
    ),
    reportUnless(
      !reverse,
      item,
      ['reverse'],
      'A type item is never reversed. Remove "reverse" and name the other pole.',
    ),
  ].flat();
}

function checkPortraits(source: Located<TestSource>): Problem[] {
  return TYPE_CODES.flatMap((typeCode) => {
    const count = source.value.types.filter(({ code }) => code === typeCode).length;
    return reportUnless(
      count === 1,
      source,
      ['types'],
      `${typeCode} has ${count} portraits. Write exactly one.`,
    );
  });
}

function checkNoTypeFields(source: Located<TestSource>, scales: Located<ScaleSource>[]): Problem[] {
  const message = 'This belongs only in a test with "scoring: type4". Remove it.';
  const items = locateEntries(source, 'items', source.value.items);
  return [
    ...reportUnless(source.value.types.length === 0, source, ['types'], message),
    ...scales.flatMap((scale) => reportUnless(!scale.value.poles, scale, ['poles'], message)),
    ...items.flatMap((item) => reportUnless(!item.value.pole, item, ['pole'], message)),
  ];
}

export function checkTypeStructure(source: Located<TestSource>, scales: Located<ScaleSource>[]): Problem[] {
  if (source.value.scoring !== 'type4') return checkNoTypeFields(source, scales);
  const hasFourAxes = scales.map(({ value }) => value.key).join() === AXIS_KEYS.join();
  return [
    ...reportUnless(
      hasFourAxes,
      source,
      ['scales'],
      `Give a type test exactly the scales ${AXIS_KEYS.join(', ')}, in that order.`,
    ),
    ...scales.flatMap(checkAxis),
    ...locateEntries(source, 'items', source.value.items).flatMap(checkAxisItem),
    ...checkPortraits(source),
  ];
}
