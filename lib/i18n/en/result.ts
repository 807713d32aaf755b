export const result = {
  actions: { openShorts: 'Open Shorts' },
} as const;
