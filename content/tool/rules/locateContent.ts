import type { ContentBuild } from '@/content/build/buildContent';
import { type Located, locateEntries } from '@/content/build/problems';
import type {
  BandSource,
  ItemSource,
  ScaleSource,
  ShortSource,
  TestSource,
} from '@/content/build/sourceSchemas';

export function locateItems(test: Located<TestSource>): Located<ItemSource>[] {
  return locateEntries(test, 'items', test.value.items);
}

export function locateOwnScales(test: Located<TestSource>): Located<ScaleSource>[] {
  return locateEntries(test, 'scales', test.value.scales);
}

export function locateBands(scale: Located<ScaleSource>): Located<BandSource>[] {
  return locateEntries<BandSource>(scale, 'bands', scale.value.bands);
}

/** Each band as it is written, so a shared scale's bands appear once. */
export function locateAllBands({ sharedScales, tests }: ContentBuild): Located<BandSource>[] {
  return [...sharedScales, ...tests.flatMap(locateOwnScales)].flatMap(locateBands);
}

export function locateShorts({ file, path, value }: Located<BandSource>): Located<ShortSource>[] {
  return [
    { file, path: [...path, 'insight'], value: value.insight },
    { file, path: [...path, 'action'], value: value.action },
  ];
}
