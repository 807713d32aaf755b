export const painting = {} as const;
