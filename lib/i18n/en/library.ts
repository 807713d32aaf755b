export const library = {
  title: 'Tests',
  search: 'Search {{count}} tests',
  clearSearch: 'Clear search',
  size: '{{count}} questions · {{minutes}} min',
  locked: 'Premium',
  done: 'Done',
  inProgress: '{{answered}} of {{total}}',
  inProgressLabel: 'In progress, {{answered}} of {{total}}',
  testCount_one: '{{count}} test',
  testCount_other: '{{count}} tests',
  noMatches: {
    title: 'No test by that name',
    message: 'Try a shorter word, or look through all six areas.',
    reset: 'Show all tests',
  },
} as const;
