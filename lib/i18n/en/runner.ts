export const runner = {
  exit: 'Save & exit',
  position: '{{order}} of {{total}}',
  progress: 'Progress',
  minutesLeft: 'about {{minutes}} min left',
  lastItem: 'last question',
  saved: 'Saved · {{status}}',
  lastItemNote: 'Last question. Your result comes next.',
  saveFailed: 'That answer couldn’t be saved. Free some space on this device, then choose it again.',
  expiresOn: 'Finish by {{date}} to keep your answers.',
  restartReasons: {
    expired:
      'More than 30 days have passed since you began, so this test starts again for a true picture of you now.',
    version_changed:
      'This test has been updated since you began, so it starts again from the first question.',
  },
  sectionBreak: { part: 'Part {{part}} of {{partCount}} done' },
  supportBreak: {
    title: 'Before you go on',
    message: 'Your answers are saved, so you can stop here or continue.',
  },
  continue: 'Continue',
} as const;
