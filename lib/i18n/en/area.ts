export const area = {
  testsDone: '{{done}} of {{total}} tests done',
  results: { title: 'Your results', seeAll: 'See all' },
  empty: {
    title: 'Nothing here yet',
    message: 'Take a test in this area. Its result and the Shorts you read will gather here.',
  },
  shorts: {
    title: 'Completed Shorts',
    earlierResult: '{{label}} · from {{date}}',
    start: 'Start',
    startLabel: 'Start the Shorts of {{test}}',
    continue: 'Continue',
    continueLabel: 'Continue the Shorts of {{test}}',
    showMore: 'Show {{count}} more',
    locked: '{{count}} more with Premium',
    offline: 'Connect to load these Shorts. What you’ve read is saved.',
    failed: 'These Shorts couldn’t be loaded. What you’ve read is saved.',
  },
  nextTest: {
    title: 'Try next',
    seeAll: 'All tests',
    allDone: 'You’ve taken every test in this area. Take one again in a while to see what has changed.',
  },
} as const;
