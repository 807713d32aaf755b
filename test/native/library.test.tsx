import { advanceTimers, launchApp } from '@/test/native/support/launchApp';

import { fireEvent, screen } from 'expo-router/testing-library';

import { writeCache } from '@/lib/content/contentCache';
import { STARTER_CONTENT } from '@/lib/content/starterContent';

const TEST_COUNT = 450;

async function searchTests(query: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTimers();
}

function listShownTitles() {
  return screen.queryAllByText(/^Test \d+$/).map(({ props }) => props.children);
}

describe('with a catalogue of 450 tests,', () => {
  beforeEach(async () => {
    const { catalogue } = STARTER_CONTENT;
    const tests = Array.from({ length: TEST_COUNT }, (_, index) => ({
      ...catalogue.tests[1],
      id: `test-${index}`,
      title: `Test ${index}`,
    }));
    await writeCache('catalogue', { ...catalogue, tests });
    await launchApp('/tests');
  });

  test('most rows stay unmounted', () => {
    expect(screen.getAllByText(/^Test \d+$/, { includeHiddenElements: true }).length).toBeLessThan(100);
  });

  test('a search lists the retained and the virtualised matches in order', async () => {
    await searchTests('55');
    expect(listShownTitles()).toEqual(['Test 55', 'Test 155', 'Test 255', 'Test 355']);
  });

  test('clearing a search shows the hidden rows again', async () => {
    await searchTests('449');
    await searchTests('');
    expect(listShownTitles().slice(0, 2)).toEqual(['Test 0', 'Test 1']);
  });
});
