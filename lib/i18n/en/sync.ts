export const sync = {
  title: 'Sync',
  states: {
    guest: {
      title: 'On this device only',
      detail: 'Create a free account to keep your results safe and use them on any phone.',
      action: 'Create account',
    },
    active: {
      title: 'Sync is on',
      detail: 'Changes save to your account.',
      action: 'Sync now',
    },
    offline: {
      title: 'You’re offline',
      detail: 'Changes are safe on this device, and are sent when you reconnect.',
      action: 'Try again',
    },
    delayed: {
      title: 'Sync is delayed',
      detail: 'Changes are safe on this device, and we’ll keep trying.',
      action: 'Try again',
    },
    rejected: {
      title: 'Some changes weren’t accepted',
      detail: 'They are safe on this device, but not in your account. Try again, or discard them.',
      action: 'Try again',
    },
    expired: {
      title: 'Sign in again to sync',
      detail: 'You’ve been signed out. Your changes are safe on this device, and are sent once you sign in.',
      action: 'Sign in again',
    },
  },
  indicator: {
    offline: 'Offline',
    delayed: 'Sync delayed',
    unsent: '{{count}} unsent',
  },
  unsent: {
    title: 'Not in your account yet',
    waiting: 'Waiting',
    rejected: 'Not accepted',
    name: '{{kind}}: {{title}}',
    deletedGoal: 'A goal you deleted',
    kinds: {
      attempts: 'Answers',
      results: 'Painting',
      shortProgress: 'Shorts you have read',
      goals: 'Goal',
      checkIns: 'Check-ins',
      notes: 'Guide note',
    },
  },
  discard: {
    action: 'Discard',
    actionLabel: 'Discard {{name}}',
    title: 'Discard this change?',
    message: '{{name}}\n\n{{loss}} Whatever is already in your account stays. This can’t be undone.',
    cancel: 'Keep it',
    losses: {
      attempts: 'You’ll lose the answers that weren’t accepted, and any result made from them.',
      results: 'You’ll lose this painting, but not the result.',
      shortProgress: 'Shorts that weren’t accepted as read will show as unread.',
      goals:
        'You’ll lose your latest changes to this goal and any check-ins that weren’t accepted. A new goal is removed.',
      checkIns: 'You’ll lose the check-ins that weren’t accepted.',
      notes: 'You’ll lose your latest change to this note. A new note is removed.',
    },
  },
  upToDate: 'Everything is up to date',
  incomplete: 'That didn’t go through. Your changes are still safe here.',
} as const;
