import { icons as ionicons } from '@iconify-json/ion';

import type { CompiledTest, ContentBuild } from '@/content/build/buildContent';
import { type Located, type Problem, reportUnless } from '@/content/build/problems';
import type { TestSource } from '@/content/build/sourceSchemas';
import { estimateMinutes, SECONDS_PER_ITEM } from '@/content/tool/estimateMinutes';
import { formatCount } from '@/content/tool/formatting';
import { locateItems, locateOwnScales } from '@/content/tool/rules/locateContent';

const MIN_SCALE_ITEM_COUNT = 3;

function countItems(test: TestSource, scaleKey: string): number {
  return test.items.filter(({ scale }) => scale === scaleKey).length;
}

function checkListing(test: Located<TestSource>): Problem[] {
  const { icon, version, revision } = test.value;
  // Hidden icons are those of earlier Ionicons releases, which the app's font lacks.
  const isKnownIcon = Object.hasOwn(ionicons.icons, icon) && !ionicons.icons[icon].hidden;
  return [
    reportUnless(
      isKnownIcon,
      test,
      ['icon'],
      `There is no icon called "${icon}". Choose a name from https://ionic.io/ionicons.`,
    ),
    reportUnless(
      revision >= version,
      test,
      ['revision'],
      `The revision rises whenever the version does. Raise it to at least ${version}.`,
    ),
  ].flat();
}

function checkScaleSizes(test: Located<TestSource>): Problem[] {
  return locateOwnScales(test).flatMap((scale) => {
    const itemCount = countItems(test.value, scale.value.key);
    const message = `"${scale.value.key}" has only ${formatCount(itemCount, 'item')}. Give it at least ${MIN_SCALE_ITEM_COUNT}.`;
    return reportUnless(itemCount === 0 || itemCount >= MIN_SCALE_ITEM_COUNT, scale, ['key'], message);
  });
}

function checkInterleaving(test: Located<TestSource>): Problem[] {
  const { items, officialWording } = test.value;
  if (officialWording) return [];
  return locateItems(test).flatMap((item, index) => {
    const { scale } = item.value;
    const isThirdInRow = items[index - 1]?.scale === scale && items[index - 2]?.scale === scale;
    // A scale with most of the test's items cannot be spread out.
    const isAvoidable = isThirdInRow && countItems(test.value, scale) <= (items.length * 2) / 3;
    return reportUnless(
      !isAvoidable,
      item,
      [],
      `This is the third "${scale}" item in a row. Move it among the other scales' items.`,
    );
  });
}

function checkMinutes({ source, items }: CompiledTest): Problem[] {
  const { minutes } = source.value;
  return reportUnless(
    minutes >= estimateMinutes(items.length, SECONDS_PER_ITEM.min) &&
      minutes <= estimateMinutes(items.length, SECONDS_PER_ITEM.max),
    source,
    ['minutes'],
    `This time does not fit ${formatCount(items.length, 'item')}. Write "minutes: ${estimateMinutes(items.length)}".`,
  );
}

function checkSections({ source, items }: CompiledTest): Problem[] {
  return source.value.sections.flatMap(({ firstItem }, index, sections) => {
    const earliestItem = (sections[index - 1]?.firstItem ?? 1) + 1;
    return reportUnless(
      firstItem >= earliestItem && firstItem <= items.length,
      source,
      ['sections', index, 'firstItem'],
      `This section cannot start at item ${firstItem}. Choose an item from ${earliestItem} to ${items.length}.`,
    );
  });
}

export function checkTestDesign({ tests, compiledTests }: ContentBuild): Problem[] {
  return [
    ...tests.flatMap((test) => [...checkListing(test), ...checkScaleSizes(test), ...checkInterleaving(test)]),
    ...compiledTests.flatMap((test) => [...checkMinutes(test), ...checkSections(test)]),
  ];
}
