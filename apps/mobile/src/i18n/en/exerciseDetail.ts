export const exerciseDetail = {} as const;
