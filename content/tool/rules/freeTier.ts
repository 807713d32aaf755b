import type { ContentBuild } from '@/content/build/buildContent';
import { createProblem, type Located, type Problem } from '@/content/build/problems';
import type { TestSource } from '@/content/build/sourceSchemas';
import { AREA_IDS } from '@/core/areas';

/** A set of tests of which exactly one has `access`. */
interface AccessGroup {
  name: string;
  access: TestSource['access'];
  members: Located<TestSource>[];
}

function getAccessGroups(tests: Located<TestSource>[]): AccessGroup[] {
  const areaGroups = AREA_IDS.map((areaId): AccessGroup => ({
    name: `The ${areaId} area`,
    access: 'free',
    members: tests.filter(({ value }) => value.area === areaId && value.access !== 'starter'),
  }));
  return [{ name: 'The catalogue', access: 'starter', members: tests }, ...areaGroups];
}

export function checkFreeTier({ tests, testIds }: ContentBuild): Problem[] {
  // An unreadable file may be the test that seems to be missing.
  const isEveryTestRead = tests.length === testIds.length;
  return getAccessGroups(tests).flatMap(({ name, access, members }) => {
    const matches = members.filter(({ value }) => value.access === access);
    const message = `${name} has ${matches.length} ${access} tests. Give exactly one of its tests "access: ${access}".`;
    if (matches.length > 1) return matches.map((test) => createProblem(test, ['access'], message));
    const isMissing = matches.length === 0 && members.length > 0 && isEveryTestRead;
    return isMissing ? [createProblem(members[0], ['access'], message)] : [];
  });
}
