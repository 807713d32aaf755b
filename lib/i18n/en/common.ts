export const common = {
  appName: 'Tarn',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  loading: 'Loading',
  tryAgain: 'Try again',
  goHome: 'Go to Home',
  generationFailed: "Couldn't generate now, try again",
  linkFailed: 'This device couldn’t open that link.',
  tabs: { index: 'Home', tests: 'Tests', plan: 'Plan', read: 'Read' },
  areas: {
    mental: 'Mental Wellbeing',
    social: 'Social Wellbeing',
    career: 'Career Wellbeing',
    personality: 'Personality',
    family_love: 'Family & Love',
    positive: 'Positive Psychology',
  },
  shortAreas: {
    mental: 'Mental',
    social: 'Social',
    career: 'Career',
    personality: 'Personality',
    family_love: 'Family & Love',
    positive: 'Positive',
  },
  areaFilter: { all: 'All', allAreas: 'All areas', label: 'Filter by area' },
  storage: {
    writeFailed: 'That couldn’t be saved. Free some space on this device and try again.',
    readFailedTitle: 'We couldn’t open your answers',
    readFailedMessage:
      'They are still on this device, and nothing has been changed. Try again, or restart the app.',
    corrupt_one: 'One saved record couldn’t be read. If you have an account, it will be restored from there.',
    corrupt_other:
      '{{count}} saved records couldn’t be read. If you have an account, they will be restored from there.',
  },
  pack: {
    offlineTitle: 'Connect to load this test',
    offlineMessage: 'It isn’t on this device yet. Once it has loaded, it works offline.',
    failedTitle: 'This test couldn’t be loaded',
    failedMessage: 'Your answers are safe. Please try again in a moment.',
  },
  notFound: {
    title: 'There’s nothing here',
    message: 'This page may have moved, or it belongs to another account.',
  },
  crash: { title: 'Something went wrong', message: 'Everything you have answered is saved.' },
} as const;
