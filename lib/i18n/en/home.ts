export const home = {
  greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  namedGreeting: '{{greeting}}, {{name}}',
  settings: 'Settings',
  empty: {
    title: 'Begin with your type',
    message: 'About {{minutes}} minutes for four letters, a portrait and a painting of your own.',
    start: 'Start the type test',
  },
  latestResult: 'Latest result · {{area}}',
  gallery: 'Your gallery',
  attempt: {
    progress: '{{answered}} of {{total}} · about {{minutes}} min left',
    resume: 'Resume',
    resumeTest: 'Resume {{title}}',
    restart: 'Start again',
    restartTest: 'Start again: {{title}}',
  },
  areas: { title: 'Your six areas', label: '{{area}}, {{done}} of {{total}} tests done' },
  suggestion: { title: 'Try next', seeAll: 'All tests' },
} as const;
