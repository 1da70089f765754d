export const exerciseForm = {} as const;
