export const exercisePicker = {} as const;
