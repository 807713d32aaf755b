export const read = {
  title: 'Read',
  subtitle: 'A few minutes on one good idea',
  recommended: 'For you',
  more: 'More to read',
  readingTime: '{{count}} min read',
  filter: {
    title: 'Filter reading',
    areas: 'By area',
    types: 'By type',
    clearType: 'Showing {{code}}. Show all',
  },
  offline: {
    title: 'Connect to load reading',
    message: 'Once the articles have loaded, you can read them offline.',
  },
  unavailable: { title: 'Reading couldn’t be loaded', message: 'Please try again in a moment.' },
  noMatches: {
    title: 'Nothing on this yet',
    message: 'There is plenty more to read.',
    reset: 'Show all articles',
  },
  relatedTest: 'The related test',
} as const;
