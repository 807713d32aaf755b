export const shorts = {} as const;
