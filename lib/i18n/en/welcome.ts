export const welcome = {
  tagline: 'See yourself clearly. Grow from there.',
  benefits: {
    evidence: { title: 'Tests that show their evidence', detail: 'Know how far to trust each score' },
    painting: { title: 'A painting of every result', detail: 'Your traits, as a landscape' },
    plan: { title: 'Small steps that fit you', detail: 'Turn insight into a weekly plan' },
  },
  start: 'Start the type test',
  signIn: 'Sign in',
} as const;
